import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {useIsOnline} from '../../hooks/useIsOnline';
import type {Tone} from '../../theme/colors';
import type {IconName} from '../../types/icons';
import IconTile from '../IconTile';
import ListRow from '../ListRow';
import BottomSheet from './BottomSheet';
import SheetRows from './SheetRows';

export interface SheetAction {
  icon: IconName;
  label: string;
  onPress(): unknown;
  tone?: Tone;
  worksOffline?: boolean;
}

interface Props {
  isOpen: boolean;
  onClose(): void;
  title: string;
  subtitle?: string;
  actions: SheetAction[];
}

/** A menu. */
const ActionSheet: FC<Props> = ({actions, ...sheetProps}) => {
  const {t} = useTranslation();
  const isOnline = useIsOnline();

  const runAction = (action: SheetAction): void => {
    sheetProps.onClose();
    action.onPress();
  };

  return (
    <BottomSheet {...sheetProps}>
      <SheetRows>
        {actions.map(action => {
          const isEnabled = isOnline || action.worksOffline;
          return (
            <ListRow
              key={action.label}
              title={action.label}
              subtitle={isEnabled ? undefined : t('common.needsConnection')}
              leading={
                <IconTile
                  icon={action.icon}
                  tone={isEnabled ? action.tone : 'neutral'}
                />
              }
              onPress={isEnabled ? () => runAction(action) : undefined}
            />
          );
        })}
      </SheetRows>
    </BottomSheet>
  );
};

export default ActionSheet;
