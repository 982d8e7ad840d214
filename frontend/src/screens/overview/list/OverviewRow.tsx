import { memo } from 'react';
import { shallowEqual } from 'react-redux';
import { CardSegment } from '../../../components/CardSegment';
import type { Row } from '../model/rows';
import { SelectableTaskRow, TaskListRow, type SetTaskStatus } from '../task/TaskListRow';
import { AppointmentRow } from './AppointmentRow';
import { ClosedToggle, GroupHeader, ServiceHeader } from './headerRows';

interface Props {
  row: Row;
  date: string;
  hideCitizenName: boolean;
  isHighlighted: boolean;
  /** Undefined outside selection mode. */
  isSelected?: boolean;
  onToggle: (rowId: string) => void;
  onSetStatus: SetTaskStatus;
  onOpen: (taskId: string) => void;
  onSelect: (taskId: string) => void;
}

/** Rows are rebuilt on every change, so they are compared by their fields. */
function arePropsEqual({ row: previousRow, ...previous }: Props, { row: nextRow, ...next }: Props): boolean {
  return shallowEqual(previous, next) && shallowEqual(previousRow, nextRow);
}

export const OverviewRow = memo(function OverviewRow(props: Props) {
  const { row, date, hideCitizenName, isSelected, onToggle, ...taskProps } = props;
  if (row.kind === 'service') return <ServiceHeader row={row} onToggle={onToggle} />;
  if (row.kind === 'group') return <GroupHeader row={row} date={date} />;
  if (row.kind === 'closedToggle') return <ClosedToggle row={row} onToggle={onToggle} />;

  const textProps = { listDate: date, serviceName: row.serviceName, hideCitizenName };
  if (row.kind === 'appointment') {
    return (
      <CardSegment isLast={row.isLast}>
        <AppointmentRow appointment={row} {...textProps} />
      </CardSegment>
    );
  }
  return (
    <CardSegment isLast={row.isLast}>
      {isSelected === undefined ? (
        <TaskListRow task={row} {...textProps} {...taskProps} />
      ) : (
        <SelectableTaskRow task={row} {...textProps} isSelected={isSelected} onSelect={taskProps.onSelect} />
      )}
    </CardSegment>
  );
}, arePropsEqual);
