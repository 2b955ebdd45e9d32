import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { useTheme } from '../../../hooks/useTheme';
import { CHART_HEIGHT, drawChart } from './drawChart';
import type { Chart } from './paperDocument';

export function PaperChart({ chart }: { chart: Chart }): ReactNode {
  const theme = useTheme();
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible
      role="img"
      aria-label={chart.description}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={{ height: CHART_HEIGHT }}
    >
      {width > 0 && (
        <SvgXml xml={drawChart(chart, width, theme)} width={width} height={CHART_HEIGHT} />
      )}
    </View>
  );
}
