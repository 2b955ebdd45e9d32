import { lightTheme as theme } from '../../../config/theme';

export const PRINT_STYLES = `
  @page {
    margin: 40pt;
    @bottom-right {
      content: 'Page ' counter(page) ' of ' counter(pages);
      font: 9pt sans-serif;
      color: ${theme.secondary};
    }
  }
  * { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body { padding: 1px; font: 10pt/1.35 system-ui, sans-serif; color: ${theme.text}; overflow-wrap: anywhere; }
  header { display: flex; align-items: center; gap: 12pt; padding-bottom: 8pt; border-bottom: 2pt solid ${theme.brand}; }
  header div { flex: 1; }
  h1 { font-size: 18pt; color: ${theme.brand}; }
  h2, .wordmark, .drill { font-size: 9pt; font-weight: 700; letter-spacing: 0.4pt; text-transform: uppercase; }
  h2 { margin: 14pt 0 5pt; color: ${theme.brand}; break-after: avoid; }
  p, td { white-space: pre-line; }
  small { display: block; font-size: 9pt; font-weight: 400; }
  small, dt, .wordmark, footer { color: ${theme.secondary}; }
  .drill { padding: 4pt 8pt; border-radius: 5pt; background: ${theme.gold}; color: ${theme.onGold}; }
  .flagged { color: ${theme.caution}; font-weight: 600; }
  dd { font-weight: 600; }
  .facts { display: grid; grid-template-columns: 1fr 1fr; column-gap: 18pt; }
  .facts div { display: grid; grid-template-columns: 38% 1fr; gap: 6pt; padding: 4pt 0; border-bottom: 1px solid ${theme.border}; }
  .highlights { display: flex; gap: 6pt; margin-bottom: 6pt; }
  .highlights div { flex: 1; padding: 6pt 8pt; border: 1px solid ${theme.border}; border-radius: 5pt; background: ${theme.surface}; }
  .highlights dd { font-size: 16pt; font-weight: 800; }
  table { width: 100%; table-layout: fixed; border-collapse: collapse; }
  th, td { padding: 3pt 6pt; border: 1px solid ${theme.border}; text-align: left; vertical-align: top; }
  th { background: ${theme.surface}; font-size: 9pt; }
  tr, dl div, figure, .closing { break-inside: avoid; }
  svg { display: block; width: 100%; }
  .closing { padding-top: 28pt; }
  .signature { width: 60%; min-height: 22pt; margin-bottom: 3pt; border-bottom: 1px solid ${theme.fieldBorder}; font-size: 14pt; font-style: italic; }
  footer { margin-top: 12pt; font-size: 9pt; }
`;
