import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { outline } from '../theme';
import { IconButton } from './IconButton';
import { Row } from './layout';

interface Props {
  previous: string;
  next: string;
  atEnd: boolean;
  onStep(by: 1 | -1): void;
  boxed?: boolean;
  children: ReactNode;
}

/** A day, month or year between a back and a forward arrow. */
export function Arrows({
  previous,
  next,
  atEnd,
  onStep,
  boxed,
  children,
}: Props) {
  return (
    <Row spread gap={0} style={boxed && outline}>
      <IconButton
        bare
        icon={ChevronLeft}
        label={previous}
        onPress={() => onStep(-1)}
      />
      {children}
      <IconButton
        bare
        icon={ChevronRight}
        label={next}
        disabled={atEnd}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}
