import { STATEMENTS } from '@desktide/shared/content/assessment';
import type { Attempt } from '@desktide/shared/rules/assessment';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StepsScreen } from '../../components/StepsScreen';
import { useAction } from '../../hooks/useAction';
import { useJournal } from '../../hooks/useApp';
import { useDraft } from '../../hooks/useDraft';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useSaved } from '../../hooks/useSaved';
import type { AnswerSheet } from '../../stores/assessments';
import { Scale } from './Scale';
import { StatementCard } from './StatementCard';

interface Props {
  header: ReactNode;
  initial: AnswerSheet;
  /** The attempt being corrected. */
  original?: Attempt;
}

export function Questions({ header, initial, original }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { assessments } = useJournal();
  const draft = useDraft(assessments.draft);
  const saved = useSaved();
  const [sheet, setSheet] = useState(initial);
  const { id, answers, question } = sheet;
  const release = useLeaveGuard(
    original ? answers.join() !== original.answers.join() : draft.state === 'failed',
  );

  const save = useAction(
    async () => {
      await assessments.save(sheet, original);
      release();
      saved();
      if (!navigation.isFocused()) return;
      navigation.dispatch(original ? StackActions.pop() : StackActions.replace('AssessmentResult', { id }));
    },
    { once: true },
  );

  function change(fields: Partial<AnswerSheet>): void {
    const next = { ...sheet, ...fields };
    setSheet(next);
    if (!original) draft.keep(next);
  }

  const statement = STATEMENTS[question];
  const total = STATEMENTS.length;
  return (
    <StepsScreen
      header={header}
      label={t('assessment.question', { step: question + 1, total })}
      step={question}
      total={total}
      ready={question < answers.length}
      editing={original !== undefined}
      draft={draft.state}
      save={save}
      onTurn={(turned) => change({ question: turned })}
    >
      {statement && <StatementCard statement={statement} />}
      <Scale
        value={answers[question]}
        onPick={(answer) =>
          change({ answers: [...answers.slice(0, question), answer, ...answers.slice(question + 1)] })
        }
      />
    </StepsScreen>
  );
}
