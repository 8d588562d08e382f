import { z } from 'zod';
import { endpoints } from './endpoint.ts';
import { calendarDay, clientId, id, timestamp } from './fields.ts';
import { LIMITS } from './limits.ts';
import { media } from './media.ts';
import { profileCard } from './profile-card.ts';
import { optionalText, requiredText } from './rules/text.ts';

export const PROFILE_SECTIONS = ['portfolio', 'gallery', 'experience', 'education', 'skills'] as const;
export type ProfileSection = (typeof PROFILE_SECTIONS)[number];

/** How many items each section holds. They are bounded so that a profile can be read, and reordered, whole. */
export const SECTION_LIMITS: Record<ProfileSection, number> = {
  portfolio: 50,
  gallery: 200,
  experience: 50,
  education: 20,
  skills: 50,
};
export const PORTFOLIO_MEDIA_LIMIT = 20;
export const CAPTION_LIMIT = 300;

const FIRST_YEAR = 1900;
const LAST_YEAR = 2100;

function year(label: string): z.ZodInt {
  const message = `${label} must be a year, such as 2024`;
  return z
    .int({ error: (issue) => (issue.input == null ? `${label} is required` : message) })
    .min(FIRST_YEAR, message)
    .max(LAST_YEAR, message);
}

const day = (label: string): z.ZodISODate => calendarDay(label, FIRST_YEAR, LAST_YEAR);

export const portfolioInput = z.object({
  clientId,
  title: requiredText('Title', LIMITS.title),
  description: optionalText('Description', LIMITS.bio),
  year: year('Year').nullish(),
  /** In order. The first is the cover. */
  mediaIds: z
    .array(id)
    .max(PORTFOLIO_MEDIA_LIMIT, `A project holds at most ${PORTFOLIO_MEDIA_LIMIT} files`)
    .default([]),
  /** Alt text by media id. */
  alts: z.record(id, optionalText('Alt text', LIMITS.altText)).optional(),
});
export type PortfolioInput = z.infer<typeof portfolioInput>;

export const galleryInput = z.object({
  clientId,
  mediaId: id,
  caption: optionalText('Caption', CAPTION_LIMIT),
});
export type GalleryInput = z.infer<typeof galleryInput>;

export const experienceInput = z
  .object({
    clientId,
    role: requiredText('Role', LIMITS.title),
    organization: requiredText('Organization', LIMITS.title),
    startDate: day('Start date'),
    endDate: day('End date').nullish(),
    description: optionalText('Description', LIMITS.bio),
  })
  .refine(({ startDate, endDate }) => !endDate || endDate >= startDate, {
    path: ['endDate'],
    error: 'The end cannot be before the start',
  });
export type ExperienceInput = z.infer<typeof experienceInput>;

export const educationInput = z
  .object({
    clientId,
    institution: requiredText('Institution', LIMITS.title),
    field: optionalText('Field of study', LIMITS.title),
    startYear: year('Start year'),
    endYear: year('End year').nullish(),
  })
  .refine(({ startYear, endYear }) => !endYear || endYear >= startYear, {
    path: ['endYear'],
    error: 'The end cannot be before the start',
  });
export type EducationInput = z.infer<typeof educationInput>;

export const skillInput = z.object({
  clientId,
  name: requiredText('Skill', LIMITS.skill).overwrite((name) => name.normalize().replace(/\s+/g, ' ')),
});
export type SkillInput = z.infer<typeof skillInput>;

const sectionItem = z.object({ id, profileId: id, order: z.int() });

export const portfolioProject = sectionItem.extend({
  title: z.string(),
  description: z.string().nullable(),
  year: z.int().nullable(),
  mediaIds: z.array(id),
  media: z.array(media),
  /** The post that shows it in the feed, while that post exists. */
  postId: id.nullable(),
  createdAt: timestamp,
});
export type PortfolioProject = z.infer<typeof portfolioProject>;

export const portfolioPage = portfolioProject.extend({ profile: profileCard });
export type PortfolioPage = z.infer<typeof portfolioPage>;

export const galleryItem = sectionItem.extend({ mediaId: id, media, caption: z.string().nullable() });
export type GalleryItem = z.infer<typeof galleryItem>;

export const experience = sectionItem.extend({
  role: z.string(),
  organization: z.string(),
  startDate: z.iso.date(),
  endDate: z.iso.date().nullable(),
  description: z.string().nullable(),
});
export type Experience = z.infer<typeof experience>;

export const education = sectionItem.extend({
  institution: z.string(),
  field: z.string().nullable(),
  startYear: z.int(),
  endYear: z.int().nullable(),
});
export type Education = z.infer<typeof education>;

export const skill = sectionItem.extend({ name: z.string() });
export type Skill = z.infer<typeof skill>;

export const profileSections = z.object({
  portfolio: z.array(portfolioProject),
  gallery: z.array(galleryItem),
  experience: z.array(experience),
  education: z.array(education),
  skills: z.array(skill),
});
export type ProfileSections = z.infer<typeof profileSections>;

export const sectionOrder = z.object({
  section: z.enum(PROFILE_SECTIONS),
  /** Items that are left out follow these, in the order that they had. */
  ids: z.array(id).max(Math.max(...Object.values(SECTION_LIMITS))),
});
export type SectionOrder = z.infer<typeof sectionOrder>;

/** Adding, replacing and deleting an item of the acting profile's section. */
interface ItemEndpoints<Path extends string, Input, Item> {
  add: { method: 'POST'; path: Path; summary: string; creates: true; body: Input; reply: Item };
  edit: { method: 'PUT'; path: `${Path}/:id`; summary: string; body: Input; reply: Item };
  remove: { method: 'DELETE'; path: `${Path}/:id`; summary: string };
}

function itemEndpoints<Path extends string, Input, Item>(
  path: Path,
  noun: string,
  body: Input,
  reply: Item,
): ItemEndpoints<Path, Input, Item> {
  return {
    add: { method: 'POST', path, summary: `Add ${noun} to your profile`, creates: true, body, reply },
    edit: { method: 'PUT', path: `${path}/:id`, summary: `Replace ${noun}`, body, reply },
    remove: { method: 'DELETE', path: `${path}/:id`, summary: `Delete ${noun}` },
  };
}

const projects = itemEndpoints('/portfolio', 'a portfolio project', portfolioInput, portfolioProject);
const gallery = itemEndpoints('/gallery', 'a gallery item', galleryInput, galleryItem);
const roles = itemEndpoints('/experience', 'a role', experienceInput, experience);
const studies = itemEndpoints('/education', 'a course of study', educationInput, education);
const skills = itemEndpoints('/skills', 'a skill', skillInput, skill);

export const profileSectionEndpoints = endpoints('profiles', {
  getProfileSections: {
    method: 'GET',
    path: '/profiles/:id/sections',
    summary: "A profile's portfolio, gallery, experience, education and skills, each in its owner's order",
    reply: profileSections,
  },
  reorderSection: {
    method: 'PUT',
    path: '/section-order',
    summary: 'Reorder a section of your profile',
    body: sectionOrder,
  },
  getPortfolioProject: {
    method: 'GET',
    path: '/portfolio/:id',
    summary: 'A portfolio project and its maker',
    reply: portfolioPage,
  },
  postPortfolioProject: {
    method: 'POST',
    path: '/portfolio/:id/post',
    summary: 'Post your project to the feed, unless its post is already there',
    reply: portfolioPage,
  },
  addPortfolioProject: projects.add,
  editPortfolioProject: projects.edit,
  deletePortfolioProject: projects.remove,
  addGalleryItem: gallery.add,
  editGalleryItem: gallery.edit,
  deleteGalleryItem: gallery.remove,
  addExperience: roles.add,
  editExperience: roles.edit,
  deleteExperience: roles.remove,
  addEducation: studies.add,
  editEducation: studies.edit,
  deleteEducation: studies.remove,
  addSkill: skills.add,
  editSkill: skills.edit,
  deleteSkill: skills.remove,
});
