import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { ApiSession } from './accounts';

export const VIDEO_PATH = path.join(
  __dirname,
  '../../../backend/tests/features/training/four_seconds.mp4',
);

/** Returns the `/media/<id>` URL. */
export async function uploadContent(session: ApiSession, content: Uint8Array): Promise<string> {
  const form = new FormData();
  form.append('file', new Blob([Uint8Array.from(content)]), 'upload');
  return (await session.post('/media', form)).url;
}

export async function createVideoModule(admin: ApiSession, videoPath = VIDEO_PATH) {
  const mediaUrl = await uploadContent(admin, readFileSync(videoPath));
  return { kind: 'video', title: 'Lesson', mediaUrl };
}

/** Publishes a course with `modules` and returns the path that opens it for `learner`. */
export async function assignNewCourse(admin: ApiSession, learner: ApiSession, modules: object[]) {
  const { id } = await admin.post('/courses', { title: 'Ethics basics', passMark: 80 });
  for (const module of modules) {
    await admin.put(`/courses/${id}/modules/${randomUUID()}`, module);
  }
  await admin.patch(`/courses/${id}`, { published: true });
  await admin.post(`/courses/${id}/assignments`, { userIds: [learner.profile.id] });
  return `/courses/${id}`;
}

/** A PDF whose pages each read "Sheet <number>". */
export function buildPdf(pageCount: number): Buffer {
  const pageNumbers = Array.from({ length: pageCount }, (_, index) => index + 1);
  const kids = pageNumbers.map((number) => `${2 * number + 2} 0 R`).join(' ');
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    `<< /Type /Pages /Count ${pageCount} /Kids [${kids}] >>`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>',
    ...pageNumbers.flatMap((number) => {
      const text = `BT /F1 40 Tf 72 700 Td (Sheet ${number}) Tj ET`;
      return [
        `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 612 792] /Contents ${2 * number + 3} 0 R /Resources << /Font << /F1 3 0 R >> >> >>`,
        `<< /Length ${text.length} >>\nstream\n${text}\nendstream`,
      ];
    }),
  ];
  let body = '%PDF-1.4\n';
  let table = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  objects.forEach((object, index) => {
    table += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  });
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\nstartxref\n${body.length}\n%%EOF\n`;
  return Buffer.from(body + table + trailer);
}
