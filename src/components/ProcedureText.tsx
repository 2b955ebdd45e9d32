import { useState, type ReactNode } from 'react';
import { AppText } from './AppText';
import { Button } from './Button';

const COLLAPSIBLE_LENGTH = 260;
const COLLAPSED_LINE_COUNT = 5;

/** Collapses a long procedure, so that the controls after it stay on the first screen. */
export function ProcedureText({ text }: { text: string }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const isLong =
    text.length > COLLAPSIBLE_LENGTH || text.split('\n').length > COLLAPSED_LINE_COUNT + 2;
  if (!isLong) return <AppText>{text || 'Follow your school’s plan.'}</AppText>;
  return (
    <>
      <AppText numberOfLines={isExpanded ? undefined : COLLAPSED_LINE_COUNT}>{text}</AppText>
      <Button
        label={isExpanded ? 'Show less' : 'Show the whole procedure'}
        variant="outline"
        onPress={() => setIsExpanded(!isExpanded)}
      />
    </>
  );
}
