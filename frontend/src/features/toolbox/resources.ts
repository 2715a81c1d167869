import type { IconName } from '@/components/Icon';
import { normalizeText } from '@/lib/text';
import type { Accent } from '@/theme/tokens';

import type { Resource } from './queries';

export type ResourceKind = Resource['kind'];

const BYTES_PER_KILOBYTE = 1024;

export const KIND_STYLES: Record<ResourceKind, { label: string; icon: IconName; tone: Accent }> = {
  link: { label: 'Link', icon: 'link', tone: 'info' },
  file: { label: 'File', icon: 'file-text', tone: 'primary' },
  template: { label: 'Template', icon: 'copy', tone: 'success' },
};

function formatByteCount(byteCount: number): string {
  const kilobytes = Math.ceil(byteCount / BYTES_PER_KILOBYTE);
  return kilobytes < BYTES_PER_KILOBYTE
    ? `${kilobytes} KB`
    : `${(kilobytes / BYTES_PER_KILOBYTE).toFixed(1)} MB`;
}

/** "PDF · 120 KB" or "mls.example.com" */
export function describeSource({ file, url }: Resource): string {
  if (!file) {
    return new URL(url).hostname.replace(/^www\./, '');
  }
  const extension = /\.(\w{1,5})$/.exec(file.fileName)?.[1]?.toUpperCase() ?? 'File';
  return `${extension} · ${formatByteCount(file.byteCount)}`;
}

export function getOpenMethod({ file }: Resource): 'browser' | 'viewer' | 'share' {
  if (!file) {
    return 'browser';
  }
  return file.kind === 'pdf' || file.kind === 'image' ? 'viewer' : 'share';
}

export function filterResources(
  resources: Resource[],
  searchText: string,
  kind: ResourceKind | undefined,
): Resource[] {
  const words = normalizeText(searchText).split(/\s+/);
  return resources.filter((resource) => {
    const { title, category, description, file } = resource;
    const text = normalizeText([title, category, description, file?.fileName].join(' '));
    return (!kind || resource.kind === kind) && words.every((word) => text.includes(word));
  });
}
