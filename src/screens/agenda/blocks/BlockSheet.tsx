import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import type {BlockRead} from '../../../api/generated/api.schemas';
import {useDeleteBlock} from '../../../api/generated/scheduling';
import IconTile from '../../../components/IconTile';
import ListRow from '../../../components/ListRow';
import ConfirmSheet from '../../../components/sheets/ConfirmSheet';
import SheetRows from '../../../components/sheets/SheetRows';
import {useFormatter} from '../../../hooks/useFormatter';
import {useWrite} from '../../../hooks/useWrite';
import {formatBlockPeriod} from './blockPeriod';

interface Props {
  block: BlockRead;
  ownerName: string;
  onClose(): void;
}

/** Describes a block and removes it. Open while it is mounted. */
const BlockSheet: FC<Props> = ({block, ownerName, onClose}) => {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const removal = useWrite(useDeleteBlock(), {
    successMessage: t('agenda.block.removed'),
    onSuccess: onClose,
    onRejection: {not_found: onClose},
  });

  return (
    <ConfirmSheet
      isOpen
      onClose={onClose}
      title={block.reason}
      message={t('agenda.block.removeHint')}
      confirmLabel={t('agenda.block.remove')}
      cancelLabel={t('agenda.block.keep')}
      isDestructive
      isPending={removal.isPending}
      onConfirm={() => removal.submit({blockId: block.id})}>
      <SheetRows>
        <ListRow
          title={formatBlockPeriod(block, formatter)}
          subtitle={ownerName}
          leading={<IconTile icon="lock-outline" tone="neutral" />}
        />
      </SheetRows>
    </ConfirmSheet>
  );
};

export default BlockSheet;
