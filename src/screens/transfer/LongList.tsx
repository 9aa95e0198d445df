import {useState} from 'react';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';

const AT_FIRST = 3;
const AT_A_TIME = 50;

/** Lines of small print, of which there may be thousands. */
const LongList = ({lines}: {lines: string[]}): ReactElement => {
  const [shown, setShown] = useState(AT_FIRST);
  const hidden = lines.length - shown;
  return (
    <>
      {lines.slice(0, shown).map((line, index) => (
        <AppText key={index} variant="small">
          {line}
        </AppText>
      ))}
      {hidden > 0 && (
        <Button
          label={`Show ${Math.min(hidden, AT_A_TIME)} more`}
          look="link"
          style={styles.more}
          onPress={() => setShown(shown + AT_A_TIME)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({more: {alignSelf: 'flex-start'}});

export default LongList;
