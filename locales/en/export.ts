export const EXPORT_MESSAGES = {
  album: {
    since: "Our notes since {{date}}",
    dates: "Our dates",
    missingPicture: "This picture is missing from the server",
    missingPhoto: "The original photo is missing",
    originalPhoto: "Original photo",
    hearted: "Hearted",
    reply: "In reply to this note",
    replyToDeleted: "In reply to a deleted note",
    empty: "No notes yet",
    footer: "Saved from Lovesprig on {{date}}",
    drawing: "Drawing from {{senderName}}",
    photo: "Photo from {{senderName}}",
  },
  exportNotesFirst: "Export notes first",
  exportReady: "Export ready",
  downloading: "Downloading…",
  stop: "Stop",
  exportYourNotes: "Export your notes",
  explanation:
    "One ZIP file with every note you’ve sent each other, older ones too, your dates and an album that opens in any browser.",
  export: "Export",
} as const;
