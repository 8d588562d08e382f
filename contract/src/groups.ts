import { z } from 'zod';
import { endpoints } from './endpoint.ts';
import { clientId, id, page, pageQuery, searchQuery, timestamp } from './fields.ts';
import { LIMITS } from './limits.ts';
import { profileCard } from './profile-card.ts';
import { disciplines } from './rules/disciplines.ts';
import { requiredText, text } from './rules/text.ts';

export const GROUP_PRIVACIES = ['public', 'private'] as const;
export type GroupPrivacy = (typeof GROUP_PRIVACIES)[number];

export const newGroup = z.object({
  clientId,
  name: requiredText('Name', LIMITS.name),
  description: text('Description', LIMITS.bio).default(''),
  tags: disciplines.default([]),
  /** Fixed for good, so that what was posted in private stays private. */
  privacy: z.enum(GROUP_PRIVACIES).default('public'),
  coverMediaId: id.nullish(),
});
export type NewGroup = z.infer<typeof newGroup>;

const membership = z.object({
  role: z.enum(['admin', 'member']),
  status: z.enum(['invited', 'active', 'removed']),
});
export type Membership = z.infer<typeof membership>;

export const group = z.object({
  id,
  name: z.string(),
  description: z.string(),
  tags: z.array(z.string()),
  privacy: z.enum(GROUP_PRIVACIES),
  coverUrl: z.url().nullable(),
  /** Null for an outsider of a private group, and once the founder is gone. */
  createdById: id.nullable(),
  memberCount: z.int(),
  /** The reader's own. */
  membership: membership.nullable(),
  /** The group's chat, for active members. */
  conversationId: id.nullable(),
});
export type Group = z.infer<typeof group>;

export const groupMember = membership.extend({
  groupId: id,
  profileId: id,
  profile: profileCard,
  joinedAt: timestamp.nullable(),
});
export type GroupMember = z.infer<typeof groupMember>;

const groupQuery = pageQuery.extend({
  q: searchQuery.optional(),
  show: z.enum(['all', 'joined', 'invited']).default('all'),
});
export type GroupQuery = z.infer<typeof groupQuery>;

const memberQuery = pageQuery.extend({ status: membership.shape.status.default('active') });
export type MemberQuery = z.infer<typeof memberQuery>;

export const groupEndpoints = endpoints('groups', {
  createGroup: {
    method: 'POST',
    path: '/groups',
    summary: 'Create a group',
    creates: true,
    body: newGroup,
    reply: group,
  },
  listGroups: {
    method: 'GET',
    path: '/groups',
    summary: 'Search groups, or list your own',
    query: groupQuery,
    reply: page(group),
  },
  getGroup: { method: 'GET', path: '/groups/:id', summary: 'A group', reply: group },
  joinGroup: {
    method: 'POST',
    path: '/groups/:id/join',
    summary: 'Join a public group, or accept an invitation',
    reply: group,
  },
  leaveGroup: {
    method: 'POST',
    path: '/groups/:id/leave',
    summary: 'Leave a group, or decline an invitation',
  },
  listGroupMembers: {
    method: 'GET',
    path: '/groups/:id/members',
    summary: 'Members. Members also see who is invited, and admins who was removed',
    query: memberQuery,
    reply: page(groupMember),
  },
  inviteToGroup: {
    method: 'POST',
    path: '/groups/:id/invitations',
    summary: 'Invite a profile',
    body: z.object({ profileId: id }),
  },
  removeGroupMember: {
    method: 'DELETE',
    path: '/groups/:id/members/:profileId',
    summary: 'As an admin, remove a member or take back an invitation',
  },
});
