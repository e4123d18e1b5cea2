import { chatMessageSchema, type ChatMessage } from '@macrocycle/core';

import { readRows, replaceRows } from './rows';
import type { SqlConnection } from './sqlConnection';
import { CHAT_MESSAGES } from './tables';

export const CHAT_PAGE_SIZE = 40;

/** Returns the latest page of messages, or the page before `beforeId`, the newest first. */
export function readChatPage(
  connection: SqlConnection,
  beforeId: string | null = null,
): Promise<ChatMessage[]> {
  const order = `ORDER BY sequence DESC LIMIT ${CHAT_PAGE_SIZE}`;
  if (beforeId === null) return readRows(connection, CHAT_MESSAGES, order);

  const where = 'WHERE sequence < (SELECT sequence FROM chatMessages WHERE id = ?)';
  return readRows(connection, CHAT_MESSAGES, `${where} ${order}`, [beforeId]);
}

/** Stores `message` as the newest, and deletes an earlier one with the same `id`. */
export function appendChatMessage(connection: SqlConnection, message: ChatMessage): Promise<void> {
  return replaceRows(connection, CHAT_MESSAGES, [chatMessageSchema.parse(message)]);
}

/** Returns whether a message with `id` is stored. */
export async function updateChatStatus(
  connection: SqlConnection,
  id: string,
  status: ChatMessage['status'],
): Promise<boolean> {
  const updatedRows = await connection.selectRows(
    'UPDATE chatMessages SET status = ? WHERE id = ? RETURNING id',
    [status, id],
  );
  return updatedRows.length > 0;
}

export function deleteChatMessages(connection: SqlConnection): Promise<void> {
  return connection.runStatement('DELETE FROM chatMessages');
}
