CREATE TABLE `answer_references` (
	`answer_id` text NOT NULL,
	`number` integer NOT NULL,
	`recording_id` text NOT NULL,
	`segment_id` text NOT NULL,
	`start_ms` integer NOT NULL,
	`speaker_label` text NOT NULL,
	`quote` text NOT NULL,
	PRIMARY KEY(`answer_id`, `number`),
	FOREIGN KEY (`answer_id`) REFERENCES `answers`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`recording_id`) REFERENCES `recordings`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `answer_references_by_recording` ON `answer_references` (`recording_id`);--> statement-breakpoint
CREATE TABLE `answers` (
	`id` text PRIMARY KEY NOT NULL,
	`question` text NOT NULL,
	`scope_recording_id` text,
	`text` text,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`scope_recording_id`) REFERENCES `recordings`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `answers_by_scope` ON `answers` (`scope_recording_id`,`created_at`);--> statement-breakpoint
CREATE TABLE `staged_files` (
	`path` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `staged_rows` (
	`table_name` text NOT NULL,
	`rows_json` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `unfinished_backups` (
	`uri` text PRIMARY KEY NOT NULL,
	`file_name` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `capture_sources` (
	`recording_id` text PRIMARY KEY NOT NULL,
	`replaced_at` integer
);
--> statement-breakpoint
CREATE TABLE `sample_captures` (
	`file_path` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `devices` (
	`id` text PRIMARY KEY NOT NULL,
	`protocol` text NOT NULL,
	`model` text NOT NULL,
	`firmware` text NOT NULL,
	`ip` text NOT NULL,
	`paired` integer DEFAULT false NOT NULL,
	`battery_pct` integer,
	`storage_used_mb` integer NOT NULL,
	`storage_total_mb` integer NOT NULL,
	`last_sync_at` integer
);
--> statement-breakpoint
CREATE TABLE `synced_files` (
	`device_id` text NOT NULL,
	`device_file_name` text NOT NULL,
	`size_bytes` integer NOT NULL,
	`fingerprint` integer NOT NULL,
	`device_timestamp` text,
	`recording_id` text PRIMARY KEY NOT NULL,
	`synced_at` integer NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `synced_files_by_identity` ON `synced_files` (`device_id`,`device_file_name`,`size_bytes`,`fingerprint`);--> statement-breakpoint
CREATE TABLE `jobs` (
	`id` text PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`subject_id` text NOT NULL,
	`recording_id` text,
	`payload` text,
	`is_long_running` integer DEFAULT false NOT NULL,
	`error_message` text,
	FOREIGN KEY (`recording_id`) REFERENCES `recordings`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `jobs_by_subject` ON `jobs` (`kind`,`subject_id`);--> statement-breakpoint
CREATE TABLE `server_resources` (
	`id` text PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`job_id` text,
	`input_version` integer DEFAULT 0 NOT NULL,
	FOREIGN KEY (`job_id`) REFERENCES `jobs`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE TABLE `mind_map_nodes` (
	`id` text PRIMARY KEY NOT NULL,
	`recording_id` text NOT NULL,
	`parent_id` text,
	`label` text NOT NULL,
	`order` integer NOT NULL,
	`start_ms` integer,
	FOREIGN KEY (`recording_id`) REFERENCES `recordings`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `mind_map_nodes_by_recording` ON `mind_map_nodes` (`recording_id`);--> statement-breakpoint
CREATE TABLE `mind_maps` (
	`recording_id` text PRIMARY KEY NOT NULL,
	`transcript_version` integer NOT NULL,
	FOREIGN KEY (`recording_id`) REFERENCES `recordings`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `chapters` (
	`id` text PRIMARY KEY NOT NULL,
	`recording_id` text NOT NULL,
	`title` text NOT NULL,
	`start_ms` integer NOT NULL,
	FOREIGN KEY (`recording_id`) REFERENCES `recordings`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `chapters_by_recording` ON `chapters` (`recording_id`,`start_ms`);--> statement-breakpoint
CREATE TABLE `suggested_titles` (
	`recording_id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	FOREIGN KEY (`recording_id`) REFERENCES `recordings`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `bookmarks` (
	`id` text PRIMARY KEY NOT NULL,
	`recording_id` text NOT NULL,
	`position_ms` integer NOT NULL,
	FOREIGN KEY (`recording_id`) REFERENCES `recordings`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `bookmarks_by_recording` ON `bookmarks` (`recording_id`,`position_ms`);--> statement-breakpoint
CREATE TABLE `folders` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`name_key` text NOT NULL,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `folders_nameKey_unique` ON `folders` (`name_key`);--> statement-breakpoint
CREATE TABLE `playback_positions` (
	`recording_id` text PRIMARY KEY NOT NULL,
	`position_ms` integer NOT NULL,
	FOREIGN KEY (`recording_id`) REFERENCES `recordings`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `recordings` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`search_text` text NOT NULL,
	`has_default_title` integer DEFAULT false NOT NULL,
	`folder_id` text,
	`source` text NOT NULL,
	`device_id` text,
	`file_path` text NOT NULL,
	`duration_sec` real NOT NULL,
	`size_bytes` integer NOT NULL,
	`is_playable` integer DEFAULT true NOT NULL,
	`is_capturing` integer DEFAULT false NOT NULL,
	`created_at` integer NOT NULL,
	`deleted_at` integer,
	`transcript_status` text DEFAULT 'none' NOT NULL,
	`transcript_version` integer DEFAULT 0 NOT NULL,
	`language` text DEFAULT 'en' NOT NULL,
	FOREIGN KEY (`folder_id`) REFERENCES `folders`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `recordings_by_date` ON `recordings` (`deleted_at`,`created_at`);--> statement-breakpoint
CREATE INDEX `recordings_by_folder` ON `recordings` (`folder_id`,`deleted_at`,`created_at`);--> statement-breakpoint
CREATE TABLE `waveforms` (
	`recording_id` text PRIMARY KEY NOT NULL,
	`peaks` text NOT NULL,
	FOREIGN KEY (`recording_id`) REFERENCES `recordings`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `action_items` (
	`id` text PRIMARY KEY NOT NULL,
	`recording_id` text NOT NULL,
	`summary_id` text,
	`text` text NOT NULL,
	`original_text` text NOT NULL,
	`done` integer DEFAULT false NOT NULL,
	`assignee_name` text,
	`due_date` text,
	`start_ms` integer,
	`is_changed_by_user` integer DEFAULT false NOT NULL,
	`is_deleted` integer DEFAULT false NOT NULL,
	FOREIGN KEY (`recording_id`) REFERENCES `recordings`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`summary_id`) REFERENCES `summaries`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `action_items_by_recording` ON `action_items` (`recording_id`);--> statement-breakpoint
CREATE INDEX `action_items_by_summary` ON `action_items` (`summary_id`);--> statement-breakpoint
CREATE TABLE `summaries` (
	`id` text PRIMARY KEY NOT NULL,
	`recording_id` text NOT NULL,
	`template` text NOT NULL,
	`search_text` text NOT NULL,
	`body` text NOT NULL,
	`key_points` text NOT NULL,
	`item_start_times_ms` text NOT NULL,
	`generated_at` integer NOT NULL,
	`transcript_version` integer NOT NULL,
	FOREIGN KEY (`recording_id`) REFERENCES `recordings`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `summaries_recordingId_unique` ON `summaries` (`recording_id`);--> statement-breakpoint
CREATE TABLE `segments` (
	`id` text PRIMARY KEY NOT NULL,
	`recording_id` text NOT NULL,
	`position` integer NOT NULL,
	`start_ms` integer NOT NULL,
	`end_ms` integer NOT NULL,
	`search_text` text NOT NULL,
	`speaker_label` text NOT NULL,
	`voiceprint_id` text,
	`text` text NOT NULL,
	`translated_text` text,
	`edited` integer DEFAULT false NOT NULL,
	FOREIGN KEY (`recording_id`) REFERENCES `recordings`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `segments_by_recording` ON `segments` (`recording_id`,`position`,`search_text`);--> statement-breakpoint
CREATE TABLE `speaker_samples` (
	`id` text PRIMARY KEY NOT NULL,
	`recording_id` text NOT NULL,
	`speaker_label` text NOT NULL,
	`sample_path` text NOT NULL,
	`sample_sec` real NOT NULL,
	FOREIGN KEY (`recording_id`) REFERENCES `recordings`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `speaker_samples_by_recording` ON `speaker_samples` (`recording_id`);--> statement-breakpoint
CREATE TABLE `vocabulary_terms` (
	`term_key` text PRIMARY KEY NOT NULL,
	`term` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `deleted_voiceprints` (
	`id` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `voiceprints` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`sample_path` text,
	`sample_sec` real NOT NULL,
	`created_at` integer NOT NULL,
	`is_enrolled` integer DEFAULT false NOT NULL,
	`refusal_message` text
);
