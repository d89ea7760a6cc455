CREATE TABLE `events` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`notes` text NOT NULL,
	`calendar` text NOT NULL,
	`start` text NOT NULL,
	`time` text NOT NULL,
	`recurrence` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `exceptions` (
	`event_id` text NOT NULL,
	`updated_at` integer NOT NULL,
	`year` integer NOT NULL,
	`month` integer NOT NULL,
	`day` integer NOT NULL,
	PRIMARY KEY(`event_id`, `year`, `month`, `day`),
	FOREIGN KEY (`event_id`) REFERENCES `events`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `reminders` (
	`event_id` text NOT NULL,
	`updated_at` integer NOT NULL,
	`minutes_before` integer NOT NULL,
	PRIMARY KEY(`event_id`, `minutes_before`),
	FOREIGN KEY (`event_id`) REFERENCES `events`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `tasks` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`due_date` text,
	`is_done` integer NOT NULL
);
