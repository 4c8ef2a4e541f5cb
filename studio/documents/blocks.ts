type Column = [heading: string, widthPercent: number];

export function renderIntro(text: string): string {
  return `<p class="intro">${text}</p>`;
}

/** A numbered step of a worksheet. */
export function renderStep(title: string, hint: string, ...blocks: string[]): string {
  return `<div class="step"><h2>${title}</h2><p class="hint">${hint}</p>${blocks.join('')}</div>`;
}

export function renderColumns(...blocks: string[]): string {
  return `<div class="columns">${blocks.join('')}</div>`;
}

/** A label above `lineCount` ruled lines. */
export function renderField(label: string, lineCount: number, hint = ''): string {
  return `<div class="field"><b>${label}</b> <span class="hint">${hint}</span>${'<hr>'.repeat(lineCount)}</div>`;
}

export function renderCallout(title: string, text: string): string {
  return `<aside><h3>${title}</h3>${text}</aside>`;
}

export function renderChecklist(...items: string[]): string {
  return `<ul>${items.map((item) => `<li>${item}</li>`).join('')}</ul>`;
}

/** A row with fewer cells than `columns` is padded with blank cells, and is `blankRowHeightMm` high. */
export function renderTable(columns: Column[], rows: string[][], blankRowHeightMm = 0): string {
  const headerCells = columns.map(
    ([heading, widthPercent]) => `<th style="width:${widthPercent}%">${heading}</th>`,
  );
  const bodyRows = rows.map((row) => {
    const cells = columns.map((_, index) => `<td>${row[index] ?? ''}</td>`);
    const heightMm = row.length < columns.length ? blankRowHeightMm : 0;
    return `<tr style="height:${heightMm}mm">${cells.join('')}</tr>`;
  });
  return `<table><tr>${headerCells.join('')}</tr>${bodyRows.join('')}</table>`;
}

/** Circles numbered from 1 to `count`. */
export function renderScale(count: number): string {
  const circles = Array.from({ length: count }, (_, index) => `<span>${index + 1}</span>`);
  return `<div class="scale">${circles.join('')}</div>`;
}
