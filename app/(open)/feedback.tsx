import { useState, type ReactNode } from 'react';
import { FeedbackForm } from '@/components/support/feedback-form';
import { FeedbackResult } from '@/components/support/feedback-result';

export default function FeedbackScreen(): ReactNode {
  const [entryId, setEntryId] = useState<string>();
  return entryId ? <FeedbackResult entryId={entryId} /> : <FeedbackForm onQueued={setEntryId} />;
}
