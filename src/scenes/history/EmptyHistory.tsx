import {EmptyState} from '@/components/EmptyState';
import {Icon} from '@/components/Icon';
import {ShotThumbnail} from '@/components/ShotThumbnail';
import {createClubInputs} from '@/features/shot';
import {translate} from '@/i18n';
import {sizes} from '@/theme';

/** A drive that starts left and returns to the fairway. */
const ILLUSTRATION_INPUTS = {
  ...createClubInputs('driver', 'right'),
  faceDeg: -8,
  pathDeg: -14.5,
};

interface EmptyHistoryProps {
  hasReadFailed: boolean;
  onOpenSimulator: () => void;
}

export function EmptyHistory({
  hasReadFailed,
  onOpenSimulator,
}: EmptyHistoryProps) {
  const action = {
    actionLabel: translate('history.openSimulator'),
    onAction: onOpenSimulator,
  };

  return hasReadFailed ? (
    <EmptyState
      {...action}
      title={translate('history.unreadable.title')}
      message={translate('history.unreadable.message')}>
      <Icon
        name="database-alert-outline"
        color="tracer"
        size={sizes.largeIcon}
      />
    </EmptyState>
  ) : (
    <EmptyState {...action} title={translate('history.empty')}>
      <ShotThumbnail inputs={ILLUSTRATION_INPUTS} size={112} />
    </EmptyState>
  );
}
