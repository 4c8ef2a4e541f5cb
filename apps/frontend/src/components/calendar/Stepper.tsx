import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../theme';
import { LiveText } from '../announcedText';
import { IconButton } from '../Button';
import { ChevronLeftIcon, ChevronRightIcon } from '../icons';
import { Row, Stack } from '../layout';

export interface Step {
  label: string;
  disabled?: boolean;
  onPress(): void;
}

/** A month or a year, between buttons for the one before and the one after. */
export function Stepper({ value, back, forward }: { value: string; back: Step; forward: Step }): ReactNode {
  const { wordsOnly } = useTheme();
  const shown = (
    <LiveText strong centred>
      {value}
    </LiveText>
  );
  return (
    <Stack gap="none">
      {wordsOnly && shown}
      <Row gap="sm" style={styles.row}>
        <IconButton icon={ChevronLeftIcon} {...back} />
        {!wordsOnly && shown}
        <IconButton icon={ChevronRightIcon} {...forward} />
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({ row: { justifyContent: 'space-between' } });
