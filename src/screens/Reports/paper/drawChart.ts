import { formatElapsed } from '../../../../domain/time';
import type { Theme } from '../../../config/theme';
import type { Chart } from './paperDocument';

export const CHART_HEIGHT = 200;
export const MAX_CHART_WIDTH = 670;

const PLOT = { top: 34, bottom: 176, left: 42, rightInset: 6 };
const LEGEND_SPACING = 84;

/** A count that arrived long after the end is left off the chart, or it would flatten the rest. */
function getAxisDuration({ endedMs, series }: Chart): number {
  const timesMs = series.flatMap(({ progress }) => progress.map((point) => point.elapsed_ms));
  return Math.max(1, endedMs, ...timesMs.filter((elapsedMs) => elapsedMs <= 2 * endedMs));
}

/** Returns SVG markup for the screen and the printed page. It contains no text from users. */
export function drawChart(chart: Chart, width: number, theme: Theme): string {
  const axisMs = getAxisDuration(chart);
  const right = width - PLOT.rightInset;
  const getX = (elapsedMs: number): number =>
    PLOT.left + (elapsedMs / axisMs) * (right - PLOT.left);
  const getY = (share: number): number => PLOT.bottom - share * (PLOT.bottom - PLOT.top);
  const drawLabel = (text: string, x: number, y: number, anchor: string): string =>
    `<text x="${x}" y="${y}" text-anchor="${anchor}" font-family="sans-serif" font-size="12" fill="${theme.secondary}">${text}</text>`;

  const gridLines = [0, 0.5, 1].flatMap((share) => [
    `<path d="M${PLOT.left} ${getY(share)}H${right}" stroke="${theme.border}"/>`,
    drawLabel(`${share * 100}%`, PLOT.left - 6, getY(share) + 4, 'end'),
  ]);
  const timeLabels = ['start', 'middle', 'end'].map((anchor, index) => {
    const elapsedMs = (axisMs * index) / 2;
    return drawLabel(formatElapsed(elapsedMs), getX(elapsedMs), PLOT.bottom + 18, anchor);
  });
  const endMarker = [
    `<path d="M${getX(chart.endedMs)} ${PLOT.top}V${PLOT.bottom}" stroke="${theme.fieldBorder}"/>`,
    drawLabel('Ended', getX(chart.endedMs) - 5, PLOT.bottom - 7, 'end'),
  ];
  const seriesLines = chart.series.flatMap(({ label, totalCount, progress }, index) => {
    const steps = progress
      .filter((point) => point.elapsed_ms <= axisMs)
      .map((point) => `H${getX(point.elapsed_ms)}V${getY(point.count / totalCount)}`);
    const stroke =
      label === 'Staff'
        ? `stroke="${theme.link}"`
        : `stroke="${theme.safe}" stroke-dasharray="5 2"`;
    const legendX = PLOT.left + index * LEGEND_SPACING;
    const path = `M${legendX} 12h19M${PLOT.left} ${PLOT.bottom}${steps.join('')}H${right}`;
    return [
      `<path d="${path}" fill="none" stroke-width="2.5" stroke-linejoin="round" ${stroke}/>`,
      drawLabel(label, legendX + 25, 16, 'start'),
    ];
  });

  const elements = [...gridLines, ...timeLabels, ...endMarker, ...seriesLines].join('');
  return `<svg viewBox="0 0 ${width} ${CHART_HEIGHT}">${elements}</svg>`;
}
