// Stands in for imported .svg files, which Metro compiles to components.
export {default} from 'react-native-svg';
