import { RENDER_HEIGHT_PX, RENDER_WIDTH_PX, type Milestone } from "@lovesprig/core";
import type { Translator } from "@lovesprig/locales";
import escapeHtml from "escape-html";

import { ALBUM_STYLE } from "./album-style";
import type { ExportedNote, ExportSource } from "./source";

type AlbumOptions = Translator & { missingFiles: ReadonlySet<string> };

const LOGO = `<svg width="56" height="56" viewBox="0 0 56 56" aria-hidden="true">
<path d="M28 36C10 26 6 15 13 9c6-4 13 0 15 7 2-7 9-11 15-7 7 6 3 17-15 27z" fill="var(--primary)"/>
<path d="M28 36c0 6-1 10-4 15" fill="none" stroke="var(--leaf)" stroke-width="3" stroke-linecap="round"/></svg>`;

function formatDate(date: Date | string, timeZone: string, formatTag: string): string {
  return new Date(date).toLocaleDateString(formatTag, { dateStyle: "long", timeZone });
}

function renderHeader({ member: { user, couple } }: ExportSource, { t, language, formatTag }: Translator): string {
  const ownName = escapeHtml(user.displayName);
  const partnerName = escapeHtml(couple.partner.displayName);
  return `<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="script-src 'none'">
<title>${ownName} &amp; ${partnerName} · Lovesprig</title>
<style>${ALBUM_STYLE}</style>
</head>
<body>
<header>${LOGO}
<h1><bdi>${ownName}</bdi> <span>&amp;</span> <bdi>${partnerName}</bdi></h1>
<p>${t("export.album.since", { date: formatDate(couple.createdAt, user.timeZone, formatTag) })}</p>
</header>
<main>
`;
}

function renderMilestones(milestones: Milestone[], { t, formatTag }: Translator): string {
  // `new Date` reads a calendar date as midnight UTC.
  const items = milestones.map(
    ({ title, date }) =>
      `<li><strong dir="auto">${escapeHtml(title)}</strong><time datetime="${date}">${formatDate(date, "UTC", formatTag)}</time></li>`,
  );
  return `<h2>${t("export.album.dates")}</h2>\n<ul class="dates">${items.join("\n")}</ul>\n`;
}

function renderPicture(note: ExportedNote, senderName: string, { t, missingFiles }: AlbumOptions): string {
  if (missingFiles.has(note.renderFile)) {
    return `<p class="missing" title="${note.renderFile}">${t("export.album.missingPicture")}</p>`;
  }
  const altText = note.description ?? t(`export.album.${note.kind}`, { senderName });
  return `<a href="${note.renderFile}"><img src="${note.renderFile}" alt="${escapeHtml(altText)}"
width="${RENDER_WIDTH_PX}" height="${RENDER_HEIGHT_PX}" loading="lazy"></a>`;
}

function renderPhotoLink(imageFile: string, { t, missingFiles }: AlbumOptions): string {
  return missingFiles.has(imageFile)
    ? `<small title="${imageFile}">${t("export.album.missingPhoto")}</small>`
    : `<a href="${imageFile}">${t("export.album.originalPhoto")}</a>`;
}

function renderComment(comment: string, authorName: string): string {
  return `<blockquote><cite dir="auto">${escapeHtml(authorName)}</cite><div dir="auto">${escapeHtml(comment)}</div></blockquote>`;
}

function renderOriginalLink(replyToId: string, renderedNoteIds: ReadonlySet<string>, { t }: Translator): string {
  return renderedNoteIds.has(replyToId)
    ? `<a class="reply" href="#note-${replyToId}">${t("export.album.reply")}</a>`
    : `<small>${t("export.album.replyToDeleted")}</small>`;
}

type NoteLabels = { senderName: string; recipientName: string; timeLabel: string };

function renderNote(
  note: ExportedNote,
  { senderName, recipientName, timeLabel }: NoteLabels,
  options: AlbumOptions,
  renderedNoteIds: ReadonlySet<string>,
): string {
  const { t } = options;
  return `<li id="note-${note.id}"><figure>
${renderPicture(note, senderName, options)}
<figcaption>${note.liked ? `<span class="heart" role="img" aria-label="${t("export.album.hearted")}">♥</span>` : ""}
<strong dir="auto">${escapeHtml(note.isJoint ? t("together.byYouBoth") : senderName)}</strong><time datetime="${note.createdAt}">${timeLabel}</time>
${note.texts.map(({ text }) => `<p dir="auto">${escapeHtml(text)}</p>`).join("")}
${note.imageFile ? renderPhotoLink(note.imageFile, options) : ""}
${note.replyToId ? renderOriginalLink(note.replyToId, renderedNoteIds, options) : ""}
${note.comment ? renderComment(note.comment, recipientName) : ""}</figcaption>
</figure></li>
`;
}

/** Yields a page that needs only the archive's images. Times are in the exporting member's zone. */
export async function* renderAlbum(source: ExportSource, options: AlbumOptions): AsyncIterable<string> {
  const { user, couple } = source.member;
  const { timeZone } = user;
  const { t, formatTag } = options;
  const monthFormat = new Intl.DateTimeFormat(formatTag, { month: "long", year: "numeric", timeZone });
  const timeFormat = new Intl.DateTimeFormat(formatTag, { dateStyle: "medium", timeStyle: "short", timeZone });

  yield renderHeader(source, options);
  if (source.milestones.length > 0) yield renderMilestones(source.milestones, options);
  let currentMonth: string | null = null;
  const renderedNoteIds = new Set<string>();
  for await (const note of source.readNotes()) {
    const createdAt = new Date(note.createdAt);
    const month = monthFormat.format(createdAt);
    if (month !== currentMonth) yield `${currentMonth ? "</ul>\n" : ""}<h2>${month}</h2>\n<ul>\n`;
    currentMonth = month;
    const [sender, recipient] = note.senderId === user.id ? [user, couple.partner] : [couple.partner, user];
    const labels = {
      senderName: sender.displayName,
      recipientName: recipient.displayName,
      timeLabel: timeFormat.format(createdAt),
    };
    yield renderNote(note, labels, options, renderedNoteIds);
    renderedNoteIds.add(note.id);
  }
  yield currentMonth ? "</ul>\n" : `<p class="empty">${t("export.album.empty")}</p>\n`;
  yield `</main>\n<footer>${t("export.album.footer", { date: formatDate(source.exportedAt, timeZone, formatTag) })}</footer>\n</body>\n</html>\n`;
}
