import type { Language } from '@desktide/shared/content/languages';
import { mark } from '../icons/mark';
import { buildCssVariables } from '../markup';
import { applyOpacity, drawWave, strokePath } from '../shapes';
import { ILLUSTRATIONS } from './illustrations';
import type { Card, Lecture } from './lecture';

const ICON_PATHS = { avoid: 'M4 4l8 8M12 4l-8 8', try: 'M2.5 8.5l4 4 7-8.5' };

function renderCard({ variant, label, text }: Card, language: Language): string {
  const icon = variant
    ? `<svg viewBox="0 0 16 16">${strokePath(ICON_PATHS[variant], 'currentColor', 2.2)}</svg>`
    : '';
  return `<div class="card ${variant ?? ''}"><b>${icon}${label[language]}</b>${text[language]}</div>`;
}

export function renderSlide({ colours, slides }: Lecture, index: number, language: Language): string {
  const { illustration, overline, title, text, cards = [], steps } = slides[index]!;
  return `
    <section class="${index === 0 ? 'title-slide' : ''}" style="${buildCssVariables(colours)}">
      <svg class="illustration" viewBox="0 0 360 226" preserveAspectRatio="xMidYMax meet">
        ${ILLUSTRATIONS[illustration].join('')}
        ${drawWave(196, 70, 'var(--secondary)')}
        ${applyOpacity(0.5, drawWave(204, 150, 'var(--background)'))}
        ${drawWave(214, 10, 'var(--background)')}
      </svg>
      <main>
        <h2>${overline[language]}</h2>
        <h1>${title[language]}</h1>
        ${text ? `<p>${text[language]}</p>` : ''}
        ${cards.map((card) => renderCard(card, language)).join('')}
        ${steps ? `<ol>${steps.map((step) => `<li>${step[language]}</li>`).join('')}</ol>` : ''}
      </main>
      <footer>
        <svg viewBox="0 0 100 100">${mark('currentColor')}</svg><b>Desktide</b>${index + 1} / ${slides.length}
      </footer>
    </section>`;
}
