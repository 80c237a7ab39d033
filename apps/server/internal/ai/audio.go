package ai

import (
	"context"
	"errors"
	"fmt"
	"os"
	"os/exec"
	"path/filepath"
	"strconv"
)

const (
	// maxAudioSeconds is 30 minutes, and one second for an encoder's padding.
	maxAudioSeconds = 30*60 + 1
	// segmentSeconds keeps a segment under the size and duration limits of common providers.
	segmentSeconds = 5 * 60
	sampleRate     = 16_000
	bytesPerSecond = sampleRate * 2
	// minSegmentBytes excludes a remainder that is too short for a word, which providers reject.
	minSegmentBytes = bytesPerSecond / 5
	// audioFormats excludes playlist formats, which would make ffmpeg open other files and URLs.
	audioFormats = "aac,aiff,amr,caf,flac,matroska,mov,mp3,ogg,wav"
)

// splitAudio decodes inputPath into mono WAV segments in outputDirectory, and returns their paths in order.
func splitAudio(ctx context.Context, inputPath, outputDirectory string) ([]string, error) {
	command := exec.CommandContext(ctx, "ffmpeg", "-nostdin", "-protocol_whitelist", "file", "-format_whitelist", audioFormats)
	command.Args = append(command.Args,
		"-i", "file:"+inputPath,
		// Decoding stops just past the limit, because a file's header can misstate its duration.
		"-t", strconv.Itoa(maxAudioSeconds+1),
		"-map", "0:a:0", "-map_metadata", "-1", "-ac", "1", "-ar", strconv.Itoa(sampleRate), "-c:a", "pcm_s16le",
		"-f", "segment", "-segment_time", strconv.Itoa(segmentSeconds), filepath.Join(outputDirectory, "%03d.wav"),
	)
	err := command.Run()
	switch _, isExitError := errors.AsType[*exec.ExitError](err); {
	case ctx.Err() != nil:
		return nil, context.Cause(ctx)
	case errors.Is(err, exec.ErrNotFound):
		return nil, ErrFFmpegMissing
	case isExitError:
		return nil, fmt.Errorf("%w: ffmpeg: %w", ErrAudioUnreadable, err)
	case err != nil:
		return nil, fmt.Errorf("run ffmpeg: %w", err)
	}
	return listSegments(outputDirectory)
}

func listSegments(directory string) ([]string, error) {
	entries, err := os.ReadDir(directory)
	if err != nil {
		return nil, fmt.Errorf("list audio segments: %w", err)
	}
	var paths []string
	var totalBytes int64
	for _, entry := range entries {
		info, err := entry.Info()
		if err != nil {
			return nil, fmt.Errorf("read the size of audio segment %s: %w", entry.Name(), err)
		}
		totalBytes += info.Size()
		if info.Size() >= minSegmentBytes {
			paths = append(paths, filepath.Join(directory, entry.Name()))
		}
	}
	if totalBytes > maxAudioSeconds*bytesPerSecond {
		return nil, ErrAudioTooLong
	}
	return paths, nil
}
