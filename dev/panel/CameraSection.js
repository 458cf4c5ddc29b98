import {EXTRA_SAMPLES} from '../camera/extraSamples';
import {SAMPLE_PAGES} from '../camera/samplePages';
import useStoreState from '../preview/useStoreState';
import {Section, Select} from './controls';

const SAMPLE_OPTIONS = [...SAMPLE_PAGES, ...EXTRA_SAMPLES].map(
  ({id, title}) => [id, title],
);

const CameraSection = ({phone: {camera}}) => {
  const {samplePageId, photoFile} = useStoreState(camera);

  const handleFileChange = ({target}) => {
    if (target.files.length > 0) {
      camera.selectPhoto(target.files[0]);
    }
  };

  return (
    <Section title="Camera">
      <Select
        label="Points at"
        value={samplePageId ?? ''}
        options={
          photoFile ? [['', photoFile.name], ...SAMPLE_OPTIONS] : SAMPLE_OPTIONS
        }
        onChange={camera.selectSamplePage}
      />
      <label className="field">
        Upload a photo
        <input
          key={samplePageId}
          type="file"
          accept="image/*"
          onChange={handleFileChange}
        />
      </label>
    </Section>
  );
};

export default CameraSection;
