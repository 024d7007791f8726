/**
 * Each key lists ingredient ids, separated by spaces. Its value lists the foods
 * that usually contain those ingredients, separated by commas.
 */
export type TermsByIds = Readonly<Record<string, string>>;
