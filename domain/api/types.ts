/** Response header with the server's clock in epoch milliseconds. */
export const SERVER_TIME_HEADER = 'x-server-time';

export interface ItemList<Item> {
  items: Item[];
}

export interface Page<Item> extends ItemList<Item> {
  total: number;
  nextCursor: string | null;
}
