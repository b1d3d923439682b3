import { plural, t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { useChoice } from '../../components/ConfirmDialog';
import { useControllers } from '../../contexts/ControllersContext';
import { useToday } from '../../contexts/TodayContext';
import type { BackupState } from '../../controllers/backup/backupState';
import type { MergeOffer } from '../../controllers/backup/mergeOffers';
import { isBackupOverdue, OVERDUE_DAYS } from '../../controllers/backup/overdueBackup';
import { useObservable } from '../../hooks/useObservable';
import { useRecords } from '../../hooks/useRecords';
import { Notice } from './Notice';
import { useBackupDialog } from './useBackupDialog';
import { useStoreTarget } from './useStoreTarget';

function OfferNotice({ offer }: { offer: MergeOffer }) {
  const { mergeOffers } = useControllers();
  const { openBackup } = useBackupDialog(useStoreTarget());
  const { newCount, backup } = offer;
  return (
    <Notice
      tone="info"
      icon="git-merge-outline"
      message={
        newCount > 0
          ? plural(newCount, {
              one: '# new entry from another phone',
              other: '# new entries from another phone',
            })
          : t`Changes from another phone`
      }
      onPress={() => openBackup({ loadBackup: async () => backup, initialMode: 'merge' })}
      onDismiss={() => mergeOffers.dismissOffer(offer)}
    />
  );
}

/** For a connection that predates automatic backup: nothing is uploaded before a yes. */
function ConsentNotice() {
  const { backupState } = useControllers();
  const requestChoice = useChoice();

  async function requestConsent() {
    const isAutomatic = await requestChoice(
      {
        title: t`Back up automatically?`,
        message: t`When you open or leave Inchling, it saves any changes to your Dropbox, at most once an hour, and looks there for entries from another phone.`,
        cancelLabel: t`Not now`,
      },
      [
        { label: t`Turn on`, value: true },
        { label: t`Keep it off`, value: false, variant: 'secondary' },
      ],
    );
    await backupState.updateState({ isAutomatic });
  }

  return (
    <Notice
      tone="info"
      icon="cloud-upload-outline"
      message={t`Back up automatically?`}
      onPress={requestConsent}
      onDismiss={() => backupState.updateState({ isAutomatic: false })}
    />
  );
}

/** At most one notice about this phone's own backups, the most specific first. */
function StatusNotice({ state, hasOffers }: { state: BackupState; hasOffers: boolean }) {
  const navigation = useNavigation();
  const { backupState, dropbox } = useControllers();
  const { isConnected, backups } = useObservable(dropbox.status);
  const today = useToday();
  const isOverdue = useRecords((records) => isBackupOverdue(records, state, today));
  const openBackupScreen = () => navigation.navigate('Backup');

  if (state.isTokenRefused) {
    return (
      <Notice
        tone="notice"
        icon="cloud-offline-outline"
        message={t`Reconnect Dropbox to back up`}
        onPress={openBackupScreen}
        onDismiss={() => backupState.updateState({ isTokenRefused: false })}
      />
    );
  }
  if (isConnected && state.isAutomatic === undefined) return <ConsentNotice />;
  if (backups && state.isReviewPending && !hasOffers) {
    return (
      <Notice
        tone="info"
        icon="cloud-download-outline"
        message={t`Your Dropbox already has backups`}
        onPress={openBackupScreen}
        onDismiss={() => backupState.updateState({ isReviewPending: false })}
      />
    );
  }
  if (!isOverdue) return null;
  return (
    <Notice
      tone="notice"
      icon="cloud-upload-outline"
      message={t`No backup for ${OVERDUE_DAYS}+ days`}
      onPress={openBackupScreen}
      onDismiss={() => backupState.updateState({ overdueDismissedAt: new Date().toISOString() })}
    />
  );
}

/** What the Baby List says about backups and other phones. Usually nothing. */
export function BackupNotices() {
  const { backupState, mergeOffers } = useControllers();
  const state = useObservable(backupState.state);
  const offers = useObservable(mergeOffers.offers);
  return (
    <>
      {offers.map((offer) => (
        <OfferNotice key={offer.phoneId} offer={offer} />
      ))}
      {state && <StatusNotice state={state} hasOffers={offers.length > 0} />}
    </>
  );
}
