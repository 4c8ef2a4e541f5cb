import { isChoice, isQuestion } from '@desktide/shared/content/questions';
import { isEventType } from '@desktide/shared/content/reflection';
import { nearestMood } from '@desktide/shared/rules/moods';
import type { Entry } from '@desktide/shared/schemas/records';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Divider, Section } from '../../components/Card';
import { EntryMark, useEntryTime } from '../../components/EntryCard';
import { Row, Stack } from '../../components/layout';
import { Heading, Text } from '../../components/Text';
import { useFormats } from '../../hooks/useFormats';
import { dotted, valueNames } from '../../i18n/entryWords';
import { useTheme } from '../../theme';
import { FollowUp } from './FollowUp';

/** All that the user picked and wrote. */
export function EntryFields({ entry }: { entry: Entry }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { moment, values, valueNote, takeaway } = entry;
  return (
    <>
      <Summary entry={entry} />
      {moment !== null && (
        <Section title={t('reflection.moment.label')}>
          <Card>
            <Text selectable>{moment}</Text>
          </Card>
        </Section>
      )}
      {(values.length > 0 || valueNote !== null) && (
        <Section title={t('entry.mattered')}>
          <Card>
            <Stack gap="xs">
              {values.length > 0 && (
                <Text strong color={colors.accent}>
                  {valueNames(t, values)}
                </Text>
              )}
              {valueNote !== null && <Text selectable>{valueNote}</Text>}
            </Stack>
          </Card>
        </Section>
      )}
      {takeaway !== null && (
        <Section title={t('reflection.takeaway.label')}>
          <Card>
            <Text strong selectable>
              {takeaway}
            </Text>
            <FollowUp reflection={entry} />
          </Card>
        </Section>
      )}
    </>
  );
}

function Summary({ entry }: { entry: Entry }): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const time = useEntryTime(entry);
  const { title, eventType, questionId, choice, note } = entry;
  const feeling = entry.mood !== null && t(`entry.feeling.${nearestMood(entry.mood)}`);
  const about = dotted(isEventType(eventType) && t(`events.${eventType}.name`), title !== null && feeling);
  return (
    <Card>
      <Row folds>
        <EntryMark entry={entry} size={48} />
        <Stack gap="none" fill>
          <Heading selectable>{title ?? feeling}</Heading>
          <Text size="small" quiet>
            {dotted(formats.day(entry.occurredOn, 'longWithYear'), time)}
          </Text>
          {about !== '' && (
            <Text size="small" quiet>
              {about}
            </Text>
          )}
        </Stack>
      </Row>
      {isQuestion(questionId) && isChoice(choice) && (
        <Answer label={t(`checkIn.questions.${questionId}`)} text={t(`checkIn.choices.${choice}`)} />
      )}
      {note !== null && <Answer label={t('entry.note')} text={note} />}
    </Card>
  );
}

function Answer({ label, text }: { label: string; text: string }): ReactNode {
  return (
    <>
      <Divider />
      <Stack gap="xs">
        <Text size="small" quiet>
          {label}
        </Text>
        <Text selectable>{text}</Text>
      </Stack>
    </>
  );
}
