import type { IconName } from '@/components/Icon';

const ICONS_BY_TOPIC = new Map<string, IconName>([
  ['commissions', 'dollar-sign'],
  ['compliance', 'shield'],
  ['licensing', 'award'],
  ['marketing', 'camera'],
  ['office', 'briefcase'],
  ['technology', 'monitor'],
  ['transactions', 'home'],
]);

export function getTopicIcon(topic: string): IconName {
  return ICONS_BY_TOPIC.get(topic.toLowerCase()) ?? 'file-text';
}
