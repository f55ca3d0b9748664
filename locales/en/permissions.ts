export const PERMISSIONS_MESSAGES = {
  savePhotos: "Lovesprig saves the notes you choose to your photos.",
  faceId: "Lovesprig uses Face ID to unlock your notes.",
  camera: "Lovesprig uses the camera to take photos for notes to your partner.",
  photos: "Lovesprig uses the photos you choose for notes to your partner.",
} as const;
