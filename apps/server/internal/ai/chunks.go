package ai

import (
	"strings"
	"unicode/utf8"
)

// chunkSeparators lists where a chunk may end, best first.
var chunkSeparators = []string{"\n", ". ", "。", " "}

// splitIntoChunks returns pieces of at most maxBytes whose concatenation is text.
func splitIntoChunks(text string, maxBytes int) []string {
	var chunks []string
	for len(text) > maxBytes {
		endIndex := findChunkEnd(text, maxBytes)
		chunks = append(chunks, text[:endIndex])
		text = text[endIndex:]
	}
	return append(chunks, text)
}

func findChunkEnd(text string, maxBytes int) int {
	for _, separator := range chunkSeparators {
		if index := strings.LastIndex(text[:maxBytes], separator); index >= maxBytes/2 {
			return index + len(separator)
		}
	}
	endIndex := maxBytes
	for endIndex > maxBytes-utf8.UTFMax && !utf8.RuneStart(text[endIndex]) {
		endIndex--
	}
	return endIndex
}
