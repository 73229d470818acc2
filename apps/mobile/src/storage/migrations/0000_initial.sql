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
CREATE TABLE `segments` (
	`id` text PRIMARY KEY NOT NULL,
	`recording_id` text NOT NULL,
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
CREATE INDEX `segments_by_recording` ON `segments` (`recording_id`,`start_ms`);