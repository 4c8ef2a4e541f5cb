export const MILESTONE_CATEGORIES = ['promotion', 'new-job', 'project', 'certificate', 'other'] as const;

export type MilestoneCategory = (typeof MILESTONE_CATEGORIES)[number];
