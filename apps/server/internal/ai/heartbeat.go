package ai

import (
	"sync"
	"time"
)

// startHeartbeat repeats the latest progress event every progressInterval until stop is called.
// The caller sends its own events through the returned EmitFunc, which serializes calls to emit.
func startHeartbeat(emit EmitFunc) (serializedEmit EmitFunc, stop func()) {
	events := make(chan Event)
	var group sync.WaitGroup
	group.Go(func() {
		ticker := time.NewTicker(progressInterval)
		defer ticker.Stop()
		var latestProgress Event
		for {
			select {
			case event, isOpen := <-events:
				if !isOpen {
					return
				}
				if event.Text == "" {
					latestProgress = event
				}
				emit(event)
			case <-ticker.C:
				emit(latestProgress)
			}
		}
	})
	return func(event Event) { events <- event }, func() {
		close(events)
		group.Wait()
	}
}
