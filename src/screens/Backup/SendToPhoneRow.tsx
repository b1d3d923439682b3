import { t } from '@lingui/core/macro';
import { Banner } from '../../components/Banner';
import { ListRow } from '../../components/ListRow';
import type { Baby } from '../../records/schemas';
import { useShareBackup } from './useShareBackup';

/** Shares the records of `baby` as a file that another phone can merge. */
export function SendToPhoneRow({ baby }: { baby: Baby }) {
  const { shareBabyRecords, isSharing, errorMessage } = useShareBackup();
  return (
    <>
      <ListRow
        icon="phone-portrait-outline"
        title={t`Send to another phone`}
        subtitle={t`A file that Inchling merges into the log there`}
        isBusy={isSharing}
        onPress={() => shareBabyRecords(baby)}
      />
      <Banner tone="error" message={errorMessage} />
    </>
  );
}
