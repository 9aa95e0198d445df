CREATE TABLE `importedSessions` (
	`sessionId` text PRIMARY KEY NOT NULL,
	`importId` text NOT NULL,
	`fingerprint` text NOT NULL,
	FOREIGN KEY (`sessionId`) REFERENCES `sessions`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`importId`) REFERENCES `imports`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `importedSessions_by_import` ON `importedSessions` (`importId`);--> statement-breakpoint
CREATE INDEX `importedSessions_by_fingerprint` ON `importedSessions` (`fingerprint`);--> statement-breakpoint
CREATE TABLE `imports` (
	`id` text PRIMARY KEY NOT NULL,
	`horseId` text NOT NULL,
	`importedAt` integer NOT NULL,
	`firstFileName` text NOT NULL,
	`fileCount` integer NOT NULL,
	FOREIGN KEY (`horseId`) REFERENCES `horses`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `spares` (
	`id` text PRIMARY KEY NOT NULL,
	`twinId` text NOT NULL,
	`importId` text NOT NULL,
	`session` text NOT NULL,
	`track` blob,
	`heart` blob,
	FOREIGN KEY (`twinId`) REFERENCES `sessions`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`importId`) REFERENCES `imports`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `spares_twinId_unique` ON `spares` (`twinId`);--> statement-breakpoint
CREATE INDEX `spares_by_import` ON `spares` (`importId`);--> statement-breakpoint
CREATE TABLE `readMarks` (
	`id` text PRIMARY KEY NOT NULL,
	`readAt` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `comments` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`ownerId` text NOT NULL,
	`horseId` text NOT NULL,
	`sessionId` text NOT NULL,
	`authorId` text NOT NULL,
	`authorName` text NOT NULL,
	`text` text NOT NULL,
	`createdAt` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `comments_by_session` ON `comments` (`sessionId`,`createdAt`);--> statement-breakpoint
CREATE INDEX `comments_by_horse` ON `comments` (`horseId`,`createdAt`);--> statement-breakpoint
CREATE TABLE `goals` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`ownerId` text NOT NULL,
	`horseId` text NOT NULL,
	`type` text NOT NULL,
	`target` real NOT NULL,
	`period` text NOT NULL,
	`aspect` text,
	`discipline` text,
	`startDay` text NOT NULL,
	`deadline` text,
	`archived` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `goals_by_horse` ON `goals` (`horseId`);--> statement-breakpoint
CREATE TABLE `horses` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`ownerId` text NOT NULL,
	`name` text NOT NULL,
	`birthYear` integer,
	`breed` text,
	`mainDiscipline` text NOT NULL,
	`restingHr` integer NOT NULL,
	`maxHr` integer NOT NULL,
	`targetHr` integer NOT NULL,
	`ceilingHr` integer,
	`paceLimits` text NOT NULL,
	`zoneLimits` text NOT NULL,
	`photoRevision` text,
	`createdAt` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `photos` (
	`horseId` text PRIMARY KEY NOT NULL,
	`revision` text NOT NULL,
	`jpegBase64` text NOT NULL,
	FOREIGN KEY (`horseId`) REFERENCES `horses`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `plans` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`ownerId` text NOT NULL,
	`horseId` text NOT NULL,
	`kind` text NOT NULL,
	`day` text NOT NULL,
	`discipline` text,
	`plannedMin` integer NOT NULL,
	`note` text NOT NULL,
	`status` text NOT NULL,
	`sessionId` text,
	`seriesId` text
);
--> statement-breakpoint
CREATE INDEX `plans_by_horse` ON `plans` (`horseId`,`day`);--> statement-breakpoint
CREATE INDEX `plans_by_session` ON `plans` (`sessionId`);--> statement-breakpoint
CREATE TABLE `profiles` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`units` text NOT NULL,
	`zoneLimits` text NOT NULL,
	`displayName` text,
	`premiumUntil` integer,
	`premiumSource` text,
	`horseIds` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `samples` (
	`sessionId` text PRIMARY KEY NOT NULL,
	`revision` text NOT NULL,
	`track` blob NOT NULL,
	`heart` blob NOT NULL,
	FOREIGN KEY (`sessionId`) REFERENCES `sessions`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `sessions` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`ownerId` text NOT NULL,
	`horseId` text NOT NULL,
	`source` text NOT NULL,
	`discipline` text NOT NULL,
	`kind` text,
	`startAt` integer NOT NULL,
	`day` text NOT NULL,
	`utcOffsetMin` integer NOT NULL,
	`durationSec` integer NOT NULL,
	`distanceM` real,
	`avgSpeedKmh` real,
	`maxSpeedKmh` real,
	`avgHr` integer,
	`maxHr` integer,
	`recoveryHr` integer,
	`v140Kmh` real,
	`v200Kmh` real,
	`effort` integer,
	`samplesRevision` text,
	`ratings` text NOT NULL,
	`recovery` text,
	`bpmSeconds` text,
	`notes` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `sessions_by_day` ON `sessions` (`day`,`startAt`,`id`);--> statement-breakpoint
CREATE INDEX `sessions_by_horse` ON `sessions` (`horseId`,`day`,`startAt`,`id`);--> statement-breakpoint
CREATE INDEX `sessions_for_totals` ON `sessions` (`horseId`,`day`,`discipline`,`durationSec`,`distanceM`);--> statement-breakpoint
CREATE INDEX `sessions_by_discipline` ON `sessions` (`horseId`,`discipline`,`day`,`startAt`,`id`);--> statement-breakpoint
CREATE TABLE `shares` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`ownerId` text NOT NULL,
	`horseId` text NOT NULL,
	`viewerId` text,
	`status` text NOT NULL,
	`code` text,
	`expiresAt` integer,
	`paused` integer NOT NULL,
	`accessUntil` integer NOT NULL,
	`horseName` text NOT NULL,
	`ownerName` text NOT NULL,
	`viewerName` text,
	`createdAt` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `unsavedFixes` (
	`t` real NOT NULL,
	`lat` real NOT NULL,
	`lon` real NOT NULL,
	`accuracyM` real
);
--> statement-breakpoint
CREATE TABLE `unsavedPulses` (
	`t` integer PRIMARY KEY NOT NULL,
	`bpm` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `unsavedRide` (
	`id` text PRIMARY KEY NOT NULL,
	`horseId` text NOT NULL,
	`indoor` integer NOT NULL,
	`startAt` integer NOT NULL,
	`utcOffsetMin` integer NOT NULL,
	`phase` text NOT NULL,
	`pauses` text NOT NULL,
	`stoppedT` integer NOT NULL,
	`trim` text,
	`aliveT` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `contact` (
	`id` integer PRIMARY KEY NOT NULL,
	`offsetMs` integer NOT NULL,
	`measuredAt` integer NOT NULL,
	`pulledAt` integer
);
--> statement-breakpoint
CREATE TABLE `cursors` (
	`feed` text PRIMARY KEY NOT NULL,
	`horseId` text,
	`syncedAt` integer NOT NULL,
	`path` text,
	`doubtFrom` integer,
	`backfill` text
);
--> statement-breakpoint
CREATE TABLE `outbox` (
	`change` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`type` text NOT NULL,
	`id` text NOT NULL,
	`horseId` text,
	`deleted` integer NOT NULL,
	`undone` integer DEFAULT false NOT NULL,
	`changedAt` integer,
	`baseAt` integer DEFAULT 0 NOT NULL,
	`fields` text,
	`refusal` text
);
--> statement-breakpoint
CREATE UNIQUE INDEX `outbox_by_record` ON `outbox` (`type`,`id`);--> statement-breakpoint
CREATE INDEX `outbox_by_turn` ON `outbox` (`refusal`,`type`);--> statement-breakpoint
CREATE INDEX `outbox_by_time` ON `outbox` (`changedAt`);--> statement-breakpoint
CREATE TABLE `skipped` (
	`path` text PRIMARY KEY NOT NULL,
	`type` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `tombstones` (
	`type` text NOT NULL,
	`id` text NOT NULL,
	PRIMARY KEY(`type`, `id`)
);
