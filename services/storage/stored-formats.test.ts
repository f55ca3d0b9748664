import { InMemoryServer } from "@/test/fakes/InMemoryServer";
import { TestDevice } from "@/test/support/test-device";

// The keys, paths and values below are what format version 1 wrote. Never update them: add a migration instead.
it("opens device storage of format version 1 offline, and delivers what it had queued", async () => {
  const server = new InMemoryServer();
  const { database } = server;
  const [user, partner] = [database.findOrCreateUser("mia"), database.findOrCreateUser("noah")];
  database.createCouple(user, partner);
  const { id: receivedId, renderKey, createdAt, coupleId } = database.createNote(partner);
  const unsentId = "3f0e1c52-7a54-4c0b-9a1e-0d6f5b6f7a11";
  const scopeId = `${user.id}_${coupleId}`;

  const strokes = [{ color: "#E5322D", width: 12, points: [[0.2, 0.4]] }];
  const content = {
    texts: [{ text: "hi", x: 0.5, y: 0.5, scale: 1, color: "#222222" }],
    backgroundStyle: "plain",
    description: null,
  };
  const draft = { ...content, kind: "drawing", strokes, photoPath: null };
  const note = {
    ...content,
    id: receivedId,
    coupleId,
    senderId: partner.id,
    kind: "drawing",
    imageKey: null,
    renderKey,
    seenAt: null,
    liked: false,
    createdAt,
    deletedAt: null,
  };
  const cache = {
    profile: {
      user: {
        id: user.id,
        username: "mia",
        displayName: "Mia",
        timeZone: "UTC",
        coupleId,
        notifyNotes: true,
        notifyDates: true,
        notifyPlant: true,
        createdAt,
      },
      couple: {
        id: coupleId,
        memberIds: [user.id, partner.id],
        partner: { id: partner.id, displayName: "Noah", timeZone: "UTC", utcOffsetMinutes: 0 },
        premiumUntil: null,
        premiumPayerId: null,
        widgetStyle: "classic",
        status: "active",
        createdAt,
      },
    },
    feed: {
      notes: [note],
      latestNote: note,
      syncCursor: "1",
      hasOlderNotes: false,
      nextPageToken: null,
      lockedNoteCount: 0,
      hasPremium: false,
    },
    plant: {
      name: "Fern",
      health: 100,
      growthPoints: 20,
      stage: "seed",
      state: "healthy",
      streakDays: 1,
      lastNoteAt: createdAt,
      updatedAt: createdAt,
    },
    milestones: [],
  };
  const preferences = {
    widgetMilestoneId: null,
    hasSeenWidgetOffer: true,
    hasRequestedNotifications: true,
    isInstantDeliveryEnabled: true,
    hasDissolutionNotice: false,
    reportedTimeZone: "UTC",
    notifiedThrough: createdAt,
    scheduledPlantReminderAt: null,
    lastPlantReminderAt: null,
    seenGrowthPoints: { home: 20, garden: 0 },
  };
  const items = {
    "lovesprig.v1.serverUrl": server.url,
    "lovesprig.v1.cache": cache,
    "lovesprig.v1.preferences": preferences,
    [`lovesprig.v1.couple.${scopeId}.reactions`]: { [receivedId]: { liked: true } },
    [`lovesprig.v1.couple.${scopeId}.outbox.${unsentId}`]: {
      ...content,
      id: unsentId,
      kind: "photo",
      sequenceNumber: 1,
      queuedAt: createdAt,
      retryWindowStart: createdAt,
      deliveryState: "uploading",
      failureReason: null,
      renderKey: null,
      imageKey: null,
      hasDraft: false,
    },
  };
  const files = {
    "drafts/drawing/draft.json": JSON.stringify(draft),
    [`outbox/${unsentId}/strokes.json`]: JSON.stringify(strokes),
    [`outbox/${unsentId}/render.png`]: "render bytes",
    [`outbox/${unsentId}/photo.jpg`]: "photo bytes",
  };
  const session = {
    serverUrl: server.url,
    userId: user.id,
    token: database.createSession(user).token,
    pushToken: null,
    widgetToken: null,
    unconfirmedRecoveryKey: null,
    isDeletionPending: false,
  };

  const device = new TestDevice(server, ({ state, storage, secureStorage, documentFiles }) => {
    state.isOnline.setValue(false);
    secureStorage.items.set("lovesprig.v1.session", JSON.stringify(session));
    for (const [key, value] of Object.entries(items)) storage.items.set(key, JSON.stringify(value));
    for (const [path, text] of Object.entries(files))
      documentFiles.files.set(`couples/${scopeId}/${path}`, Buffer.from(text));
  });
  await device.services.restoreState();
  expect(device.getData()).toMatchObject(cache);
  // The reminder log has replaced these two fields.
  const { scheduledPlantReminderAt, lastPlantReminderAt, ...retainedPreferences } = preferences;
  expect(device.services.preferences.getValue()).toMatchObject(retainedPreferences);
  expect(await device.getScope().drafts.loadDraft("drawing")).toMatchObject(draft);

  device.platform.state.isOnline.setValue(true);
  await device.services.sync.runBackgroundSync();
  const [sentNote, receivedNote] = database.listNotes(partner);
  expect(receivedNote.liked).toBe(true);
  expect(database.getNoteRecord(user, unsentId)).toMatchObject({ note: content, strokes });
  expect(Buffer.from(database.mediaByKey.get(sentNote.imageKey).bytes).toString()).toBe("photo bytes");
});
