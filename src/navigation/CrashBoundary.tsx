import type {PropsWithChildren} from 'react';
import {ErrorBoundary, type FallbackProps} from 'react-error-boundary';
import {EmptyState} from '@/components/EmptyState';
import {Icon} from '@/components/Icon';
import {useAppDispatch} from '@/data/redux/hooks';
import {restartSession} from '@/data/redux/session';
import {translate} from '@/i18n';
import {sizes} from '@/theme';

function CrashScreen({resetErrorBoundary}: FallbackProps) {
  return (
    <EmptyState
      title={translate('common.crash.title')}
      message={translate('common.crash.message')}
      actionLabel={translate('common.crash.restart')}
      onAction={resetErrorBoundary}>
      <Icon name="alert-circle-outline" color="tracer" size={sizes.largeIcon} />
    </EmptyState>
  );
}

/** After a render error, offers to remount children with a new session. History and settings stay in the store. */
export function CrashBoundary({children}: PropsWithChildren) {
  const dispatch = useAppDispatch();
  return (
    <ErrorBoundary
      FallbackComponent={CrashScreen}
      onReset={() => dispatch(restartSession())}>
      {children}
    </ErrorBoundary>
  );
}
