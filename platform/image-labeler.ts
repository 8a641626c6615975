import type { ImageAnalysisModule } from '@/modules/image-analysis/image-analysis-module';
import type { ImageLabeler } from '@/services/image-labeler';

export function createImageLabeler(
    imageAnalysis: Pick<ImageAnalysisModule, 'labelImage'>
): ImageLabeler {
    return {
        async labelImage(imageUri) {
            const labels = await imageAnalysis.labelImage(imageUri);
            // Vision returns identifiers such as `blue_sky`.
            return labels.map((label) => label.replaceAll('_', ' ').toLowerCase());
        },
    };
}
