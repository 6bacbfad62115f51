import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AppBarAction } from '../../../components/AppBar';
import { OverflowMenu } from '../../../components/OverflowMenu';
import { useShareSheet } from '../../../components/useShareSheet';
import { useProGate } from '../../../hooks/useProGate';
import { useServices } from '../../../hooks/useServices';
import { describeConditions, describeResult } from '../../../i18n/matchText';
import { useMatchMenu } from '../useMatchMenu';

/** The app bar's button and overflow menu. */
export function SummaryActions({ match }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sharing } = useServices();
  const { isLocked, requirePro } = useProGate();
  const [, runShare] = useShareSheet();
  const { reopenItem, deleteItem, deleteDialog } = useMatchMenu(match);
  const routeParams = { matchId: match.id };
  const shareResult = () =>
    sharing.shareText(`${describeResult(match)}\n${describeConditions(match)}`);

  const menuItems = [
    {
      icon: 'share-variant-outline',
      label: t('summary.shareResult'),
      onPress: () => runShare(shareResult, t('summary.shareFailed')),
    },
    {
      icon: 'content-copy',
      label: t('summary.repeatMatch'),
      onPress: () => navigation.navigate('MatchForm', { templateMatchId: match.id }),
    },
    {
      icon: 'format-list-bulleted',
      label: t('events.title'),
      onPress: () => navigation.navigate('EventLog', routeParams),
    },
    {
      icon: isLocked ? 'lock-outline' : 'cards',
      label: t('cards.add'),
      onPress: () => requirePro(() => navigation.navigate('AddCard', routeParams)),
    },
    reopenItem,
    deleteItem,
  ];

  return (
    <>
      <AppBarAction
        icon="pencil-outline"
        label={t('form.editTitle')}
        onPress={() => navigation.navigate('MatchForm', routeParams)}
      />
      <OverflowMenu items={menuItems} />
      {deleteDialog}
    </>
  );
}
