import html from 'html-template-tag';
import { lightTheme } from '../../../config/theme';
import { drawChart, MAX_CHART_WIDTH } from '../paper/drawChart';
import type { Block, Cell, Fact, PaperDocument, Section, Table } from '../paper/paperDocument';
import { PRINT_STYLES } from './printStyles';

// `html` escapes each `${string}`. It inserts `$${string}` and arrays as markup.

function renderCell({ text, detail = '', isFlagged }: Cell): string {
  return html`<span class="${isFlagged ? 'flagged' : ''}">${text}</span><small>${detail}</small>`;
}

function renderFact(fact: Fact): string {
  return html`<div>
    <dt>${fact.label}</dt>
    <dd>$${renderCell(fact)}</dd>
  </div>`;
}

function renderRow(cells: Cell[]): string {
  return html`<tr>
    ${cells.map((cell) => html`<td>$${renderCell(cell)}</td>`)}
  </tr>`;
}

function renderTable({ columns, rows }: Table): string {
  const headings = columns.map(
    ({ label, width }) => html`<th width="${String(width)}%">${label}</th>`,
  );
  return html`<table>
    <thead>
      <tr>
        ${headings}
      </tr>
    </thead>
    <tbody>
      ${rows.map(renderRow)}
    </tbody>
  </table>`;
}

function renderBlock(block: Block): string {
  switch (block.kind) {
    case 'highlights':
    case 'facts':
      return html`<dl class="${block.kind}">${block.facts.map(renderFact)}</dl>`;
    case 'table':
      return renderTable(block.table);
    case 'chart':
      return html`<figure role="img" aria-label="${block.chart.description}">
        $${drawChart(block.chart, MAX_CHART_WIDTH, lightTheme)}
      </figure>`;
    case 'text':
      return html`<p>${block.text}</p>`;
  }
}

function renderSection({ title, blocks }: Section): string {
  return html`<h2>${title}</h2>
    ${blocks.map(renderBlock)}`;
}

export function renderPaperHtml(paper: PaperDocument): string {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>${paper.title}: ${paper.subtitle}</title>
        $${`<style>${PRINT_STYLES}</style>`}
      </head>
      <body>
        <header>
          <div>
            <span class="wordmark">Musterbell</span>
            <h1>${paper.title}</h1>
            <p>${paper.subtitle}</p>
          </div>
          $${paper.isDrill ? '<span class="drill">DRILL</span>' : ''}
        </header>
        ${paper.sections.map(renderSection)}
        <div class="closing">
          <p class="signature">${paper.signature.text}</p>
          <p>${paper.signature.detail ?? ''}</p>
          <footer>${paper.footnote}</footer>
        </div>
      </body>
    </html>`;
}
