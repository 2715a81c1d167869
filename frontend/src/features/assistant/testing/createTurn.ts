import type { Turn } from '../queries';

export function createTurn(overrides: Partial<Turn> = {}): Turn {
  return {
    id: 'turn-1',
    sessionId: 'session-1',
    role: 'assistant',
    text: 'New agents start on a 70/30 split.',
    intent: 'policy',
    citedArticleIds: [],
    confidence: 0.9,
    isFailed: false,
    rating: null,
    escalation: null,
    booking: null,
    createdAt: '2027-01-05T15:00:00Z',
    citations: [],
    relatedArticles: [],
    guide: null,
    link: null,
    bookingProposal: null,
    marketingCopy: null,
    suggestedReplies: [],
    topic: null,
    ...overrides,
  };
}
