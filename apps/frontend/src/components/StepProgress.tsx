import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DraftState } from '../hooks/useDraft';
import { useTheme } from '../theme';
import { LiveText } from './announcedText';
import { Icon } from './Icon';
import { CheckIcon, CircleAlertIcon } from './icons';
import { Stack, Wrap } from './layout';
import { Progress } from './Progress';
import { Text } from './Text';

interface Props {
  /** Such as "Step 2 of 4". */
  label: string;
  done: number;
  total: number;
  draft: DraftState;
}

/** Where a form of several steps stands, and whether its draft is safe. */
export function StepProgress({ draft, ...progress }: Props): ReactNode {
  const { t } = useTranslation();
  const { colors, wordsOnly } = useTheme();
  const failed = draft === 'failed';
  const color = failed ? colors.danger : colors.secondary;
  return (
    <Stack gap="sm">
      <Progress stepped {...progress} />
      <Wrap apart gap="xs">
        <LiveText size="small" quiet>
          {progress.label}
        </LiveText>
        {/* It always takes its room, so that the form does not jump at the first letter. */}
        <Wrap gap="xs" aria-hidden={draft === 'none'} style={{ opacity: draft === 'none' ? 0 : 1 }}>
          {!wordsOnly && <Icon glyph={failed ? CircleAlertIcon : CheckIcon} size={14} color={color} />}
          <Text size="caption" color={color}>
            {t(failed ? 'common.draftFailed' : 'common.draftSaved')}
          </Text>
        </Wrap>
      </Wrap>
    </Stack>
  );
}
