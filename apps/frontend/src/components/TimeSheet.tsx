import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { radius, space, themedStyles, useTheme } from '../theme';
import { typeStyle } from '../theme/typography';
import { LiveText } from './announcedText';
import { Button, IconButton } from './Button';
import { Chip } from './Chip';
import { ChevronDownIcon, ChevronUpIcon } from './icons';
import { Row, Stack, Wrap } from './layout';
import { Sheet } from './Sheet';
import { Text } from './Text';

const USUAL_TIMES = ['12:00', '17:30', '21:00'];

const UNITS = { hour: { step: 1, count: 24 }, minute: { step: 5, count: 60 } } as const;

interface Props {
  /** What the time is for. */
  label: string;
  /** `HH:mm` */
  value: string;
  onChange(time: string): void;
  onClose(): void;
}

/** Picks a time of day. */
export function TimeSheet({ label, value, onChange, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [time, setTime] = useState(value);
  const [hour = '', minute = ''] = time.split(':');

  function pick(): void {
    onChange(time);
    onClose();
  }

  return (
    <Sheet title={label} onClose={onClose}>
      <Row gap="sm" style={styles.centred}>
        <Dial unit="hour" value={hour} onChange={(next) => setTime(`${next}:${minute}`)} />
        <Text size="title" aria-hidden>
          :
        </Text>
        <Dial unit="minute" value={minute} onChange={(next) => setTime(`${hour}:${next}`)} />
      </Row>
      <Wrap role="radiogroup" aria-label={t('common.time.usual')} style={styles.centred}>
        {USUAL_TIMES.map((usual) => (
          <Chip key={usual} label={usual} chosen={usual === time} onPress={() => setTime(usual)} />
        ))}
      </Wrap>
      <Wrap>
        <Button grow={1} look="tinted" label={t('common.cancel')} onPress={onClose} />
        <Button grow={3} label={t('common.time.set', { time })} onPress={pick} />
      </Wrap>
    </Sheet>
  );
}

function Dial({
  unit,
  value,
  onChange,
}: Pick<Props, 'value' | 'onChange'> & { unit: keyof typeof UNITS }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { step, count } = UNITS[unit];
  const turn = (by: number): void => onChange(String((Number(value) + by + count) % count).padStart(2, '0'));
  return (
    <Stack gap="sm" style={styles.dial}>
      <IconButton icon={ChevronUpIcon} label={t(`common.time.${unit}.later`)} onPress={() => turn(step)} />
      <View style={styles.window}>
        <LiveText size="title" centred color={colors.accent}>
          {value}
        </LiveText>
      </View>
      <IconButton
        icon={ChevronDownIcon}
        label={t(`common.time.${unit}.earlier`)}
        onPress={() => turn(-step)}
      />
    </Stack>
  );
}

const useStyles = themedStyles(({ colors, scale }) => ({
  centred: { justifyContent: 'center', marginBottom: space.sm },
  dial: { alignItems: 'center' },
  window: {
    // Wide enough for any two digits, so that the buttons stay under the thumb.
    minWidth: typeStyle('title', scale).fontSize * 1.5 + space.xxl + space.md,
    paddingVertical: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.tints.accent.ground,
  },
}));
