export interface OrderedItem {
  id: string | number;
  title: string;
  detail?: string;
}

export interface DragListProps {
  items: readonly OrderedItem[];
  /** Must put the items in their new order at once, not after a save. */
  onMove: (from: number, to: number) => void;
}
