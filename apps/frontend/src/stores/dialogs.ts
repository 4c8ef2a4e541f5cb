import { createStore, type StoreApi } from 'zustand/vanilla';

export interface Question<Id extends string = string> {
  title: string;
  message?: string;
  /** A list shown under `message`. */
  items?: { title: string; detail: string }[];
  answers: { id: Id; label: string; look?: 'filled' | 'tinted' | 'danger' }[];
  /** In place of "Cancel". */
  cancelLabel?: string;
}

interface Asked extends Question {
  answer(id: string | null): void;
}

/** Questions that the app asks in a dialog, one at a time. */
export interface Dialogs {
  state: StoreApi<{ asked: Asked | null }>;
  /** Resolves with the chosen answer, or null when the dialog is dismissed. */
  ask<Id extends string>(question: Question<Id>): Promise<Id | null>;
  /** Asks before something that cannot be undone. */
  confirm(question: Omit<Question, 'answers'> & { label: string }): Promise<boolean>;
}

export function createDialogs(): Dialogs {
  const state = createStore<{ asked: Asked | null }>(() => ({ asked: null }));

  function ask<Id extends string>(question: Question<Id>): Promise<Id | null> {
    state.getState().asked?.answer(null);
    return new Promise((resolve) => {
      const answer = (id: string | null): void => {
        state.setState({ asked: null });
        resolve(id as Id | null);
      };
      state.setState({ asked: { ...question, answer } });
    });
  }

  return {
    state,
    ask,
    confirm: async ({ label, ...question }) =>
      (await ask({ ...question, answers: [{ id: 'yes', label, look: 'danger' }] })) === 'yes',
  };
}
