import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Columns from '../../../components/Columns';
import {useServices} from '../../../contexts/ServicesContext';
import {useToday} from '../../../contexts/TodayContext';
import {colors} from '../../../theme';
import {invitationOf, showCode} from '../../../training/invites';
import type {OpenInvite} from '../../../training/invites';
import {showMoment} from '../../../training/readouts';
import {useRevoke} from './useRevoke';

const InviteCard = ({invite}: {invite: OpenInvite}): ReactElement => {
  const {files} = useServices();
  const revoke = useRevoke();
  const code = showCode(invite.code);
  return (
    <Card>
      <AppText
        variant="figure"
        color={colors.teal}
        centred
        selectable
        style={styles.code}>
        {code}
      </AppText>
      <AppText variant="small" centred>
        Expires: {showMoment(invite.expiresAt, useToday())}
      </AppText>
      <Columns minWidth={100}>
        <Button
          label="Send code"
          tone="teal"
          onPress={() => files.shareText(invitationOf(invite))}
        />
        <Button
          label="Revoke"
          look="outlined"
          tone="red"
          onPress={() =>
            revoke(invite.id, {
              title: 'Revoke this invite?',
              message: `Nobody will be able to join with ${code}.`,
              yes: 'Revoke invite',
            })
          }
        />
      </Columns>
    </Card>
  );
};

const styles = StyleSheet.create({code: {letterSpacing: 2}});

export default InviteCard;
