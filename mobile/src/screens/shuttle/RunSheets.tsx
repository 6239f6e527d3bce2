import { createElement } from 'react';
import { SheetLayer } from '../../components';
import { BoardSheet } from './BoardSheet';
import { CallSheet } from './CallSheet';
import { FinishSheet } from './FinishSheet';
import { HandOverSheet, ReturnSheet } from './HandOverSheets';
import { RiderSheet } from './RiderSheet';
import type { RunSheet, RunSheetProps } from './runSheet';
import { StartSheet } from './StartSheet';

const OF_RUN = { start: StartSheet, finish: FinishSheet, board: BoardSheet };
const OF_RIDER = {
  rider: RiderSheet,
  handOver: HandOverSheet,
  return: ReturnSheet,
  call: CallSheet,
};

export function RunSheets({
  sheet,
  ...given
}: Omit<RunSheetProps, 'onClose' | 'conclude'> & { sheet: RunSheet }) {
  const { run, record, onOpen } = given;
  const onClose = () => onOpen(undefined);
  const props: RunSheetProps = {
    ...given,
    onClose,
    conclude(...tap) {
      record(...tap);
      onClose();
    },
  };

  function content() {
    if (sheet.childId === undefined)
      return createElement(OF_RUN[sheet.kind], props);
    const rider = run.riders.find(({ childId }) => childId === sheet.childId);
    return rider && createElement(OF_RIDER[sheet.kind], { ...props, rider });
  }

  const shown = content();
  return shown && <SheetLayer>{shown}</SheetLayer>;
}
