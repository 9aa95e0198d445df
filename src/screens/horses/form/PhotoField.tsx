import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import HorsePicture from '../../../components/badges/HorsePicture';
import Button from '../../../components/Button';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import {useServices} from '../../../contexts/ServicesContext';
import {colors, disc} from '../../../theme';
import type {Horse} from '../../../training/records/horse';
import HorsePhoto from '../HorsePhoto';

type Props = {
  horse: Horse;
  /** A new JPEG in base64, null to remove the photo, or undefined to keep it. */
  value: string | null | undefined;
  onChange: (value: string | null) => void;
};

const SIZE = 110;

const PhotoField = ({horse, value, onChange}: Props): ReactElement => {
  const {files} = useServices();
  const hasPhoto = (value === undefined ? horse.photoRevision : value) !== null;

  const pick = async (): Promise<void> => {
    const picked = await files.pickPhoto();
    if (picked !== null) {
      onChange(picked);
    }
  };

  return (
    <View style={styles.field}>
      <Touchable
        aria-label={hasPhoto ? 'Change photo' : 'Add photo'}
        onPress={pick}>
        {value === undefined ? (
          <HorsePhoto horse={horse} size={SIZE} />
        ) : (
          <HorsePicture jpegBase64={value} size={SIZE} />
        )}
        <View style={styles.pencil}>
          <Icon
            name={hasPhoto ? 'pencil' : 'camera'}
            size={18}
            color={colors.white}
          />
        </View>
      </Touchable>
      {hasPhoto && (
        <Button
          label="Remove photo"
          look="link"
          onPress={() => onChange(null)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  field: {alignItems: 'center'},
  pencil: {
    ...disc(34),
    position: 'absolute',
    right: 0,
    bottom: 0,
    backgroundColor: colors.navy,
  },
});

export default PhotoField;
