// expo-mail-composer. Android reports "sent" whatever the person did.
export const isAvailableAsync = jest.fn();
export const composeAsync = jest.fn();

export const MailComposerStatus = {
  UNDETERMINED: "undetermined",
  SENT: "sent",
  SAVED: "saved",
  CANCELLED: "cancelled",
};

beforeEach(() => {
  isAvailableAsync.mockReset().mockResolvedValue(true);
  composeAsync.mockReset().mockResolvedValue({ status: "sent" });
});
