import { useState, useTransition, type ReactNode } from 'react';
import { useJournal } from '../../hooks/useApp';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useSaved } from '../../hooks/useSaved';
import type { ScreenProps } from '../../navigation/routes';
import { InputStep, type DocumentInput } from './InputStep';
import { PreviewStep } from './PreviewStep';

/** A CV is masked more thoroughly than a job description, which makes it the safe default. */
const EMPTY_INPUT: DocumentInput = { kind: 'cv', text: '', file: null };

/** Both steps share one route, so that unmasked text exists only in this component's state. */
export function DocumentFormScreen({ navigation }: ScreenProps<'DocumentForm'>): ReactNode {
  const { documents } = useJournal();
  const [input, setInput] = useState(EMPTY_INPUT);
  const [addedWords, setAddedWords] = useState<string[]>([]);
  const [step, setStep] = useState<'input' | 'preview'>('input');
  const [isMasking, startMasking] = useTransition();
  const allowLeaving = useLeaveGuard(input.text !== '');
  const confirmSave = useSaved();

  async function handleSend(maskedText: string): Promise<void> {
    const id = await documents.analyzeDocument({ kind: input.kind, maskedText });
    confirmSave();
    allowLeaving();
    if (navigation.isFocused()) navigation.replace('DocumentResult', { id });
  }

  return step === 'input' ? (
    <InputStep
      input={input}
      isMasking={isMasking}
      onChange={(changes) => setInput((current) => ({ ...current, ...changes }))}
      onNext={() => startMasking(() => setStep('preview'))}
    />
  ) : (
    <PreviewStep
      input={input}
      addedWords={addedWords}
      setAddedWords={setAddedWords}
      onSend={handleSend}
      onBack={() => setStep('input')}
    />
  );
}
