import { LIMITS } from '../limits';
import {
  createEnumField,
  createTextField,
  emailField,
  imageDataField,
  object,
  pageFields,
  uuidField,
  type InferType,
} from '../validation/fields';

export const TICKET_STATUSES = ['open', 'answered', 'closed'] as const;

export type TicketStatus = (typeof TICKET_STATUSES)[number];

export interface SupportTicket {
  id: string;
  uid: string | null;
  /** Null when a guest left no address, so the ticket cannot be answered. */
  email: string | null;
  message: string;
  screenshotUrl: string | null;
  appVersion: string;
  screen: string;
  system: string;
  status: TicketStatus;
  createdAt: string;
  replies: { author: string; text: string; at: string }[];
}

const messageField = createTextField(LIMITS.messageLength).required(
  'Write a message',
);
const diagnosticField = createTextField(LIMITS.titleLength).default('');

export const supportMessageSchema = object({
  message: messageField,
  email: emailField.nullable(),
});

export const newTicketSchema = supportMessageSchema.shape({
  /** Chosen by the client, so that a retry creates no second ticket. */
  id: uuidField,
  screenshot: imageDataField.nullable(),
  appVersion: diagnosticField,
  screen: diagnosticField,
  system: diagnosticField,
});

export const ticketQuerySchema = object({
  status: createEnumField(TICKET_STATUSES),
  ...pageFields,
});

export const replySchema = object({ id: uuidField, text: messageField });

export const ticketStatusSchema = object({
  status: createEnumField(['open', 'closed']).required(),
});

export type NewTicket = InferType<typeof newTicketSchema>;
