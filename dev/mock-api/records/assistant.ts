export type AssistantRecords = object;

export function createAssistantRecords(): AssistantRecords {
  return {};
}
