import { QUESTIONS, type Question } from '../content/questions';
import { dayNumber, type Day } from './days';

function questionAt(position: number): Question {
  return QUESTIONS.at(position % QUESTIONS.length) as Question;
}

/** Each round starts one place later, so that no question always falls on a weekend. */
export function questionOfDay(day: Day): Question {
  const number = dayNumber(day);
  return questionAt(number + Math.floor(number / QUESTIONS.length));
}

export function questionAfter(question: Question): Question {
  return questionAt(QUESTIONS.indexOf(question) + 1);
}
