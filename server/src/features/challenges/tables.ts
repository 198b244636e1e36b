import type { NewChallenge } from '@flight-school/domain/challenges';

export interface ChallengeRow extends NewChallenge {
  id: string;
}

interface ParticipantRow {
  challengeId: string;
  userId: string;
  completedAt: number | null;
}

declare module '../../db/tables' {
  interface Tables {
    challenges: ChallengeRow;
    participants: ParticipantRow;
  }
}
