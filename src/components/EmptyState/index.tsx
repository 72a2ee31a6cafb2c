import type {PropsWithChildren} from 'react';
import {ScrollView} from 'react-native';
import {Button} from '../Button';
import {Text} from '../Text';
import {styles} from './styles';

interface EmptyStateProps extends PropsWithChildren {
  title: string;
  message?: string;
  actionLabel: string;
  onAction: () => void;
}

/** Fills a screen that has no content. children is the illustration. */
export function EmptyState({
  title,
  message,
  actionLabel,
  onAction,
  children,
}: EmptyStateProps) {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={styles.content}>
      {children}
      <Text variant="heading" style={styles.text}>
        {title}
      </Text>
      {message !== undefined && (
        <Text variant="body" color="textSecondary" style={styles.text}>
          {message}
        </Text>
      )}
      <Button label={actionLabel} onPress={onAction} style={styles.button} />
    </ScrollView>
  );
}
