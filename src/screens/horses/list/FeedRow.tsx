import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import Row from '../../../components/Row';
import {useStable} from '../../../contexts/StableContext';
import type {Navigation} from '../../../routes';
import {showUnread} from '../../../training/news';
import {useUnreadCounts} from '../../sharing/feed/useUnreadCounts';

/** Leads to the feed, for an account that shares a log in either direction. */
const FeedRow = (): ReactNode => {
  const navigation = useNavigation<Navigation>();
  const sharing = useStable().shares.some(({status}) => status === 'active');
  const news = showUnread(useUnreadCounts());
  return (
    (sharing || news !== '') && (
      <Row
        icon={news ? 'bell-badge' : 'bell-outline'}
        tone={news ? 'green' : 'teal'}
        title="Feed"
        detail={news || 'Nothing new'}
        onPress={() => navigation.navigate('Feed')}
      />
    )
  );
};

export default FeedRow;
