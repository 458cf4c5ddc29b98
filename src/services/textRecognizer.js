import TextRecognition from '@react-native-ml-kit/text-recognition';

export default {
  recognizeText: photoUri => TextRecognition.recognize(photoUri),
};
